import * as fc from 'fast-check';

/** Runs a fast-check property with a fixed seed, so that a failure is reproducible. */
export function assertProperty(property, numRuns = 500) {
  fc.assert(property, { seed: 314, numRuns });
}
