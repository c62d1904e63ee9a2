import { RuleError } from '../RuleError.js';
import { TITLE_LIMIT } from '../library/vocabulary.js';
import { textField, wholeField } from './fields.js';

export const OWN_ARMIES = {
    name: 'myArmies',
    path: '/own-armies',
    limit: 200,
    fullCode: 'myArmiesFull',
    fields: { name: textField(TITLE_LIMIT), level: wholeField(1, 99), gameLink: textField(8000) },
    check({ name }) {
        if (!name) throw new RuleError('armyNameMissing');
    },
};
