import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
    changesFrom,
    planRotation,
    roundsLeftFor,
    squadOfRoster,
    squadOfSeason,
} from './rotation.js';

const member = (tag, stars, hall) => ({ tag, name: tag, stars, hall });
const turn = (tag, attacksLeft) => ({ tag, attacksLeft });
const season = {
    round: 5,
    roundCount: 7,
    members: [member('A', 15, 17), member('B', 6, 16), member('C', 4, 13), member('D', 0, 15)],
    lineUps: [
        { round: 5, state: 'inWar', members: [turn('A', 0), turn('B', 1)] },
        { round: 6, state: 'preparation', members: [turn('A', 1), turn('B', 1)] },
    ],
};
const NO_CHOICES = { always: {}, away: {}, starsPerAttack: 2 };

const planOf = (squad, choices) =>
    planRotation({
        squad,
        choices: { ...NO_CHOICES, ...choices },
        warSize: 2,
        league: 48000012,
        position: 1,
    });
const idsOf = (members) => members.map(({ id }) => id).join('');
const lineUpsOf = ({ lineUps }) => lineUps.map(({ round, members }) => `${round}${idsOf(members)}`);

test("today's attack counts, and the gain is against keeping today's line-up", () => {
    const squad = squadOfSeason(season, season);
    const plan = planOf(squad);
    assert.deepEqual(lineUpsOf(plan), ['6CD', '7CD']);
    // C goes from 60% of 274 to all of it, and D from 20% to 60%.
    assert.deepEqual([plan.gain, plan.paidInFull], [110 + 109, { planned: 3, ifKept: 2 }]);

    const { joining, leaving } = changesFrom(squad.preparedIds, plan);
    assert.deepEqual([idsOf(joining), idsOf(leaving)], ['CD', 'AB']);
});

test('one who has left the clan is away until the leader says otherwise', () => {
    const squad = squadOfSeason(season, { members: season.members.slice(0, 3) });
    assert.deepEqual(lineUpsOf(planOf(squad)), ['6AC', '7AC']);
    assert.deepEqual(lineUpsOf(planOf(squad, { away: { D: [6] }, always: { B: true } })), [
        '6BC',
        '7BD',
    ]);
});

test('a typed roster plans the rounds that its stars leave, and all seven from no stars', () => {
    const roster = season.members.map(({ tag, stars }) => ({ id: tag, stars }));
    assert.deepEqual([roundsLeftFor(roster), roundsLeftFor([{ stars: 21 }])], [2, 1]);
    assert.deepEqual(lineUpsOf(planOf(squadOfRoster(roster, 1))), ['7BC']);

    const { members } = planOf(squadOfRoster(roster, 7));
    assert.deepEqual(members.map(({ starsPlanned }) => starsPlanned).sort(), [6, 6, 8, 8]);
});
