const GAME_TIME = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d\.\d{3}Z)$/;

/** The game's 20230528T153240.000Z, which `Date` cannot parse, as an ISO time; else null. */
export const readGameTime = (text) =>
    GAME_TIME.test(text) ? text.replace(GAME_TIME, '$1-$2-$3T$4:$5:$6') : null;

export const writeGameTime = (time) => new Date(time).toISOString().replace(/[-:]/g, '');
