import { choiceField, objectField, textField } from '../records/fields.js';

export const PLAN_TOOLS = ['upgrade', 'medals', 'heroEquip', 'potion'];
export const PLAN_NAME_LIMIT = 60;

export const PLANS = {
    name: 'plans',
    path: '/plans',
    limit: 50,
    fullCode: 'plansFull',
    sizeLimit: 32_000,
    tooLargeCode: 'planTooLarge',
    fields: {
        tool: choiceField(PLAN_TOOLS),
        name: textField(PLAN_NAME_LIMIT, ''),
        inputs: objectField(),
        result: objectField({}),
    },
};
