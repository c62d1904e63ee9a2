export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** The UTC day of a date, an ISO time or milliseconds, as 2027-01-31. */
export const utcDay = (time) => new Date(time).toISOString().slice(0, 10);

/** The ISO time `ms` after `time`; before it when negative. */
export const isoAfter = (time, ms) => new Date(new Date(time).getTime() + ms).toISOString();
