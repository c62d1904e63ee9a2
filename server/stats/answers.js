import { NUMBER, TEXT, TIME, byKey, many, maybe, shape } from '../http/answers.js';
import { IS_SEARCHING, NAMED, PROBLEM, WAR } from '../leagues/answers.js';

const LEAGUE = maybe(shape({ id: NUMBER, name: TEXT }));
const PROFILE = { ...NAMED, kind: TEXT, level: NUMBER, takenAt: TIME, stale: PROBLEM };
const FIGURES = {
    trophies: maybe(NUMBER),
    warStars: maybe(NUMBER),
    donations: maybe(NUMBER),
    donationsReceived: maybe(NUMBER),
};

const MEMBER = shape({
    ...NAMED,
    role: TEXT,
    donations: NUMBER,
    trophies: NUMBER,
    leagueStars: maybe(NUMBER),
    gamesPoints: maybe(NUMBER),
    gamesTotal: maybe(NUMBER),
});

export const PLAYER = shape({
    ...PROFILE,
    ...FIGURES,
    townHallLevel: NUMBER,
    league: LEAGUE,
    clan: maybe(shape(NAMED)),
    bestTrophies: NUMBER,
    levels: { ...byKey(NUMBER), description: 'Home village levels, by game id.' },
});

export const CLAN = shape({
    ...PROFILE,
    memberCount: NUMBER,
    trophies: maybe(NUMBER),
    warLeague: LEAGUE,
    war: WAR,
    warProblem: PROBLEM,
    isSearching: IS_SEARCHING,
    league: shape({ unknown: maybe(TEXT) }),
    games: shape({ startedAt: TIME, unknown: maybe(TEXT) }),
    members: many(MEMBER),
});

export const CURRENT_WAR = shape({ war: WAR, isSearching: IS_SEARCHING });

export const SNAPSHOT = shape({
    tag: TEXT,
    kind: TEXT,
    takenAt: TIME,
    ...FIGURES,
    memberStats: maybe(many(MEMBER)),
});

export const FOLLOW = shape({
    id: TEXT,
    userId: TEXT,
    tag: TEXT,
    kind: TEXT,
    name: maybe(TEXT),
    createdAt: TIME,
});
