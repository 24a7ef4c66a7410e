const ROUND_MULTIPLES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const SMALLEST_AXIS_MAXIMUM = 10;

/** Returns the smallest round number at or above `highestValue` whose half is an integer. */
export function getAxisMaximum(highestValue: number): number {
  const value = Math.max(highestValue, SMALLEST_AXIS_MAXIMUM);
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const candidates = ROUND_MULTIPLES.map((multiple) => Math.round(multiple * magnitude));
  return Math.min(...candidates.filter((candidate) => candidate >= value));
}
