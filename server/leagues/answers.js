import { FLAG, NUMBER, TEXT, TIME, many, maybe, shape } from '../http/answers.js';

export const NAMED = { tag: TEXT, name: TEXT };
export const PROBLEM = maybe(shape({ code: TEXT, message: TEXT }));
export const IS_SEARCHING = { ...FLAG, description: 'The clan is searching for its league group.' };

const SIDE = shape({
    ...NAMED,
    stars: NUMBER,
    destruction: NUMBER,
    members: many(
        shape({ ...NAMED, position: NUMBER, hall: NUMBER, stars: NUMBER, attacksLeft: NUMBER }),
    ),
});

export const WAR = maybe(
    shape({
        state: TEXT,
        round: maybe(NUMBER),
        attacksPerMember: NUMBER,
        startTime: maybe(TIME),
        endTime: maybe(TIME),
        clan: SIDE,
        opponent: SIDE,
        remainingRounds: many(shape({ round: NUMBER, endTime: TIME, isExpected: FLAG })),
    }),
);

const STARS_NEEDED = { asThingsStand: maybe(NUMBER), toBeSure: maybe(NUMBER) };
const PLACE_NEED = shape({ position: NUMBER, ...STARS_NEEDED });
const PLACES = { position: maybe(NUMBER), bestPosition: NUMBER, worstPosition: NUMBER };

const SEASON = maybe(
    shape({
        id: TEXT,
        leagueId: maybe(NUMBER),
        isLeagueReadLate: FLAG,
        readAt: TIME,
        round: NUMBER,
        roundCount: NUMBER,
        isComplete: FLAG,
        unreadWars: NUMBER,
        warSize: maybe(NUMBER),
        ...PLACES,
        warsWon: NUMBER,
        medals: maybe(shape({ now: maybe(NUMBER), floor: NUMBER, ceiling: NUMBER })),
        needs: maybe(
            shape({
                starsLeft: NUMBER,
                win: shape(STARS_NEEDED),
                hold: maybe(PLACE_NEED),
                gain: maybe(PLACE_NEED),
            }),
        ),
        standings: many(
            shape({ ...NAMED, stars: NUMBER, destruction: NUMBER, warsWon: NUMBER, ...PLACES }),
        ),
        members: many(
            shape({
                ...NAMED,
                hall: NUMBER,
                stars: NUMBER,
                attacks: NUMBER,
                missedAttacks: NUMBER,
                mostStars: NUMBER,
            }),
        ),
        lineUps: many(
            shape({
                round: NUMBER,
                state: TEXT,
                members: many(shape({ tag: TEXT, stars: NUMBER, attacksLeft: NUMBER })),
            }),
        ),
    }),
);

export const READING = shape({
    clan: shape({
        ...NAMED,
        leagueId: maybe(NUMBER),
        members: many(shape({ ...NAMED, hall: NUMBER, donations: NUMBER })),
    }),
    isWarLogPrivate: FLAG,
    isSearching: IS_SEARCHING,
    war: WAR,
    warProblem: PROBLEM,
    season: SEASON,
    lastSeason: SEASON,
});

export const PROGRESS = shape({ read: NUMBER, total: maybe(NUMBER) });
