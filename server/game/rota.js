/** The first entry of a map, which then goes to the back. */
function takeTurn(map) {
    const [[key, value]] = map;
    map.delete(key);
    map.set(key, value);
    return [key, value];
}

/**
 * A queue in which addresses take turns, and within one address its errands do. So neither a flood
 * nor a long reading holds anyone else up. An errand is an object with an `address`.
 */
export function createRota({ addressLimit, errandLimit }) {
    const addresses = new Map();

    return {
        hasRoomFor(errand) {
            const errands = addresses.get(errand.address);
            if (!errands) return addresses.size < addressLimit;
            return errands.has(errand) || errands.size < errandLimit;
        },
        add(errand, job) {
            const errands = addresses.get(errand.address) ?? new Map();
            errands.set(errand, [...(errands.get(errand) ?? []), job]);
            addresses.set(errand.address, errands);
        },
        next() {
            if (addresses.size === 0) return undefined;
            const [address, errands] = takeTurn(addresses);
            const [errand, jobs] = takeTurn(errands);
            if (jobs.length === 1) errands.delete(errand);
            if (errands.size === 0) addresses.delete(address);
            return jobs.shift();
        },
    };
}
