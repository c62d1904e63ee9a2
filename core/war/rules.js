// The rules of war that are the same in every league.

export const POSITIONS = [1, 2, 3, 4, 5, 6, 7, 8];
export const MOST_WARS = POSITIONS.length - 1;
export const STARS_PER_ATTACK = 3;
export const MOST_STARS = MOST_WARS * STARS_PER_ATTACK;
export const STARS_PER_WIN = 10;

export const isWarOn = (war, now) =>
    ['preparation', 'inWar'].includes(war?.state) && new Date(war.endTime) > now;

/** Most stars first, then whoever needed fewer attacks for them. */
export const byMerit = (a, b) => b.stars - a.stars || (a.attacks ?? 0) - (b.attacks ?? 0);

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export const numbersFrom = (first, last) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index);
