import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { forecastMedals, medalRange } from '../medals/forecast.js';
import { sumOf } from './rules.js';
import { summariseSeason } from './season.js';

const LEAGUE = 48000012;
const US = '#0';
const numbersTo = (count) => Array.from({ length: count }, (_, index) => index);

/** `attacks` holds each member's `[stars, destruction]`, or null for no attack. */
const sideOf = (clan, attacks) => ({
    tag: `#${clan}`,
    stars: sumOf(attacks, (attack) => attack?.[0] ?? 0),
    destruction: sumOf(attacks, (attack) => attack?.[1] ?? 0) / attacks.length,
    members: attacks.map((attack, index) => ({
        tag: `#${clan}-${index}`,
        stars: attack?.[0] ?? 0,
        attacks: attack ? 1 : 0,
        attacksLeft: attack ? 0 : 1,
    })),
});

const warOf = (round, state, clan, opponent) => ({
    round,
    state,
    teamSize: clan.members.length,
    attacksPerMember: 1,
    clan,
    opponent,
});

const leagueOf = (clanCount, roundCount, wars) => ({
    season: '2026-06',
    roundCount,
    unreadWars: 0,
    wars,
    clans: numbersTo(clanCount).map((clan) => ({
        tag: `#${clan}`,
        members: [{ tag: `#${clan}-0` }],
    })),
});

const duel = (state, ours, theirs) =>
    summariseSeason(leagueOf(2, 1, [warOf(1, state, sideOf(0, ours), sideOf(1, theirs))]), US);

test('a tie on stars goes to destruction, and the win is worth 10 stars', () => {
    const { standings, position, warsWon } = duel('warEnded', [[2, 80]], [[2, 81]]);
    assert.deepEqual(
        standings.map(({ stars }) => stars),
        [12, 2],
    );
    assert.deepEqual([position, warsWon], [2, 0]);
});

test('a perfect draw is a win for neither, and the position is shared', () => {
    const { standings } = duel('warEnded', [[3, 100]], [[3, 100]]);
    assert.deepEqual(
        standings.map(({ position, stars, warsWon }) => [position, stars, warsWon]),
        [
            [1, 3, 0],
            [1, 3, 0],
        ],
    );
});

test('clans level on stars in the table are parted by destruction', () => {
    const wars = [
        warOf(1, 'warEnded', sideOf(0, [[2, 70]]), sideOf(1, [[1, 50]])),
        warOf(1, 'warEnded', sideOf(2, [[2, 90]]), sideOf(3, [[0, 20]])),
    ];
    const { standings } = summariseSeason(leagueOf(4, 1, wars), US);
    assert.deepEqual(
        standings.map(({ tag }) => tag),
        ['#2', '#0', '#1', '#3'],
    );
});

test('a war in battle counts its stars but not its win, and closes the range once decided', () => {
    const open = duel('inWar', [[3, 100], null], [[1, 50], null]);
    assert.deepEqual([open.warsWon, open.bestPosition, open.worstPosition], [0, 1, 2]);

    const decided = duel(
        'inWar',
        [
            [3, 100],
            [2, 60],
        ],
        [[1, 50], null],
    );
    assert.deepEqual([decided.bestPosition, decided.worstPosition], [1, 1]);
    assert.equal(decided.isComplete, false);
});

test('a group that does not list the clan gives no season', () => {
    assert.equal(summariseSeason(leagueOf(2, 1, []), '#9'), null);
});

/** A round robin. With an odd count, one clan sits out each round. */
function pairingsOf(clanCount, round) {
    const turning = clanCount - 1 + (clanCount % 2);
    const partnerOf = (clan) => {
        const other = (round - clan + 2 * turning) % turning;
        return other === clan ? turning : other;
    };
    return numbersTo(turning)
        .map((clan) => [clan, partnerOf(clan)])
        .filter(([clan, other]) => clan < other && other < clanCount);
}

const TEAM_SIZE = 3;
// Few values, so that draws and ties are common.
const ATTACKS = [null, [0, 40], [1, 50], [2, 50], [2, 99], [3, 100]];

const playedSeason = fc.record({
    clanCount: fc.integer({ min: 5, max: 8 }),
    battleRound: fc.nat(8),
    unreadWar: fc.nat(60),
    // After the reading, each clan may play on as before, collapse or turn perfect.
    forms: fc.array(fc.constantFrom('usual', null, ATTACKS.at(-1)), { minLength: 8, maxLength: 8 }),
    turns: fc.array(fc.tuple(fc.constantFrom(...ATTACKS), fc.boolean()), {
        minLength: 7 * 8 * TEAM_SIZE,
        maxLength: 7 * 8 * TEAM_SIZE,
    }),
});

/** The league as read during `battleRound`, and as it ends or stands after `lastRound`. */
function playOut({ clanCount, battleRound, unreadWar, forms, turns }, lastRound = Infinity) {
    const roundCount = clanCount - 1 + (clanCount % 2);
    const attacksOf = (clan, round, isFinal) =>
        numbersTo(TEAM_SIZE).map((member) => {
            const [attack, isEarly] = turns[((round - 1) * 8 + clan) * TEAM_SIZE + member];
            if (round < battleRound || (round === battleRound && isEarly)) return attack;
            if (!isFinal) return null;
            return forms[clan] === 'usual' ? attack : forms[clan];
        });
    const warsOf = (stateOf, isFinal) =>
        numbersTo(roundCount).flatMap((index) =>
            pairingsOf(clanCount, index).map((pair) => {
                const sides = pair.map((clan) => sideOf(clan, attacksOf(clan, index + 1, isFinal)));
                return warOf(index + 1, stateOf(index + 1), ...sides);
            }),
        );

    const stateNow = (round) =>
        ['warEnded', 'inWar', 'preparation'][Math.sign(round - battleRound) + 1];
    const seen = warsOf(stateNow, false).filter(
        ({ round }, index) => round <= battleRound + 1 && index !== unreadWar,
    );
    const ended = warsOf(() => 'warEnded', true).filter(({ round }) => round <= lastRound);
    return [seen, ended].map((wars) => summariseSeason(leagueOf(clanCount, roundCount, wars), US));
}

test('however the remaining wars go, no clan or member leaves its floor and ceiling', () => {
    const check = (season) => {
        const [early, final] = playOut(season);
        assert.ok(final.isComplete);

        for (const { tag, bestPosition, worstPosition } of early.standings) {
            const ended = final.standings.find((clan) => clan.tag === tag);
            assert.ok(bestPosition <= ended.position && ended.position <= worstPosition);
            assert.equal(ended.bestPosition, ended.worstPosition);
        }
        for (const member of early.members) {
            const { stars } = final.members.find(({ tag }) => tag === member.tag);
            const { medals } = forecastMedals({ league: LEAGUE, position: final.position, stars });
            const { now, floor, ceiling } = medalRange(early, LEAGUE, member);
            assert.ok(floor <= medals && medals <= ceiling);
            assert.ok(now === null || (floor <= now && now <= ceiling));
        }
    };
    forAll([playedSeason], check, 1000);
});

test("the stars needed in a round allow for the win's ten, and for the other wars", () => {
    const wars = [
        warOf(1, 'inWar', sideOf(0, [[2, 60], null, null]), sideOf(1, [[3, 100], [1, 50], null])),
        warOf(
            1,
            'inWar',
            sideOf(2, [
                [3, 100],
                [3, 100],
                [1, 50],
            ]),
            sideOf(3, [
                [1, 50],
                [0, 40],
                [0, 40],
            ]),
        ),
    ];
    assert.deepEqual(summariseSeason(leagueOf(4, 3, wars), US).needs, {
        starsLeft: 6,
        win: { asThingsStand: 3, toBeSure: 6 },
        hold: { position: 3, asThingsStand: 0, toBeSure: 0 },
        gain: { position: 2, asThingsStand: 3, toBeSure: 6 },
    });
    assert.equal(duel('warEnded', [[2, 80]], [[2, 81]]).needs, null);
});

test('a clan that takes the stars to be sure ends the round in that place, whatever the others do', () => {
    let checked = 0;
    const check = (given) => {
        const season = { ...given, unreadWar: -1 };
        const [early, ended] = playOut(season, season.battleRound);
        if (!early.needs) return;

        const starsOf = ({ lineUps }) =>
            sumOf(
                lineUps.find(({ round }) => round === season.battleRound).members,
                ({ stars }) => stars,
            );
        for (const need of [early.needs.hold, early.needs.gain]) {
            if (!need || need.toBeSure === null || starsOf(ended) - starsOf(early) < need.toBeSure)
                continue;
            assert.ok(ended.position <= need.position);
            checked += 1;
        }
    };
    forAll([playedSeason], check, 400);
    assert.ok(checked > 50);
});
