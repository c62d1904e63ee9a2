import { startOptions } from '../../../core/upgrades/clock.js';

/** The options that start a schedule at `startAt`, in this device's time zone. */
export const startingAt = (startAt) =>
    startOptions(startAt, (time) => -new Date(time).getTimezoneOffset());
