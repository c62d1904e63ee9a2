export const INVITATION_MINUTES = 30;

// A screenshot's large size and its thumbnail, as stored.
const MEGABYTES_EACH = 0.25;

/** About how much room `count` pictures take, to two figures. */
export const roughMegabytes = (count) => Number(Math.ceil(count * MEGABYTES_EACH).toPrecision(2));
