import { randomUUID } from 'node:crypto';

import { RuleError } from '../../core/RuleError.js';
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
import { NUMBER, TEXT, TIME, maybe, pageOf, shape } from '../http/answers.js';
import { integer, isoTime, object, oneOf, orNull, text, uuid } from '../http/schemas.js';
import { readCurrentWar } from '../stats/currentWar.js';
import { findReminders, saveReminder } from './queries.js';

const name = orNull(text(100));

const REMINDER = shape({
    id: TEXT,
    userId: TEXT,
    type: TEXT,
    clanTag: maybe(TEXT),
    clanName: maybe(TEXT),
    opponentName: maybe(TEXT),
    round: maybe(NUMBER),
    fireAt: TIME,
    leadMinutes: NUMBER,
    state: TEXT,
});

const schemas = {
    list: {
        summary: 'Lists reminders: the next to fire first, then the past ones',
        access: 'player',
        response: { 200: pageOf(REMINDER) },
    },
    save: {
        summary: 'Saves a reminder, or under a known `id` changes the `state` of a scheduled one',
        description:
            'A war that already has a reminder with this lead gets no second: that one is answered. ' +
            'The type `round` is a league round, whose `fireAt` and `opponentName` may also change.',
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
        response: { 201: REMINDER },
    },
};

export default async function reminderRoutes(app) {
    const { db, now } = app;

    async function completed(fields, request) {
        if (fields.type === 'shield') return { ...fields, clanTag: null };
        const clanTag = readTag(fields.clanTag);
        const isRound = fields.type === 'round';
        if (isRound && !fields.round) throw new RuleError('roundMissing', { field: 'round' });
        // Cancelling needs no war, and must not depend on one.
        const isSettled = fields.state && fields.state !== 'scheduled';
        if (fields.fireAt || isRound || isSettled) return { ...fields, clanTag };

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
