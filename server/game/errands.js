import { networkOf } from '../http/network.js';

/** The options for every look-up that one request leads to, so that they queue as one errand. */
export const askedBy = (request, { patienceMs } = {}) => ({
    errand: { address: networkOf(request), patienceMs },
});
