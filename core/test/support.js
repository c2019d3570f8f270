import fc from 'fast-check';

/** Checks a property on a fixed seed, so that every run tries the same cases. */
export const forAll = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 20270710, numRuns: 300 });
