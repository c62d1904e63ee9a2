import fc from 'fast-check';

/** A property test that is quick and the same on every run. Set SEED to explore further. */
export const forAll = (arbitraries, check, numRuns = 200) =>
    fc.assert(fc.property(...arbitraries, check), {
        seed: Number(process.env.SEED ?? 2027),
        numRuns,
    });
