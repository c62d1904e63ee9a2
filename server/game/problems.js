import { HttpProblem } from '../http/HttpProblem.js';

const STATUSES = {
    playerNotFound: 404,
    clanNotFound: 404,
    warLogPrivate: 403,
    gameRateLimited: 429,
    gameKeyRefused: 502,
    gameUnreachable: 502,
    gameMaintenance: 503,
    gameKeyMissing: 503,
};

/** Every way in which a look-up fails. None carries the game's own words, which can quote ours. */
export const gameProblem = (code) => new HttpProblem(STATUSES[code], code);
