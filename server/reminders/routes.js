import { randomUUID } from 'node:crypto';

import {
    DEFAULT_LEAD_MINUTES,
    LONGEST_LEAD_MINUTES,
    REMINDER_STATES,
    REMINDER_TYPES,
    warReminder,
} from '../../core/reminders/reminderRules.js';
import { TAG_TEXT_LIMIT, readTag } from '../../core/tags.js';
import { askedBy } from '../game/errands.js';
import { withinPatience } from '../game/patience.js';
import { integer, isoTime, object, oneOf, orNull, text, uuid } from '../http/schemas.js';
import { readCurrentWar } from '../stats/currentWar.js';
import { findReminders, saveReminder } from './queries.js';

const name = orNull(text(100));

const schemas = {
    list: {
        summary: 'Lists reminders: the next to fire first, then the past ones',
        access: 'player',
    },
    save: {
        summary: 'Saves a reminder, or under a known `id` changes the `state` of a scheduled one',
        access: 'player',
        body: object(
            {
                id: uuid,
                type: oneOf(REMINDER_TYPES),
                clanTag: orNull(text(TAG_TEXT_LIMIT)),
                fireAt: {
                    ...isoTime,
                    description: "Left out for a war, it follows from the clan's current war.",
                },
                leadMinutes: integer(0, LONGEST_LEAD_MINUTES, { default: DEFAULT_LEAD_MINUTES }),
                state: oneOf(REMINDER_STATES),
                clanName: name,
                opponentName: name,
                round: orNull(integer(1, 99)),
            },
            ['type'],
        ),
    },
};

export default async function reminderRoutes(app) {
    const { db, now } = app;

    async function completed(fields, request) {
        if (fields.type !== 'war') return { ...fields, clanTag: null };
        const clanTag = readTag(fields.clanTag);
        if (fields.fireAt) return { ...fields, clanTag };

        const { war } = await withinPatience(readCurrentWar(app, clanTag, askedBy(request)));
        return {
            ...fields,
            ...warReminder({ clanTag, war, leadMinutes: fields.leadMinutes }, now()),
        };
    }

    app.get('/reminders', { schema: schemas.list }, ({ user }) => findReminders(db, user.id));

    app.post('/reminders', { schema: schemas.save }, async (request, reply) => {
        const { user, body } = request;
        const fields = await completed({ id: randomUUID(), ...body }, request);
        return reply.code(201).send(await saveReminder(db, user.id, fields, now()));
    });
}
