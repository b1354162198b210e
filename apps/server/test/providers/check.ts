import fc from 'fast-check';

export function check(property, numRuns = 300) {
  fc.assert(property, { seed: 2027, numRuns });
}
