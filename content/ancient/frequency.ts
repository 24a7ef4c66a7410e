/** The size of the Attic corpus in which the `frequency` column of the lexicon is counted. */
const ATTIC_TOKEN_COUNT = 1_495_160;

export function getFrequencyPerMillion(atticCount: number): number {
  return (atticCount / ATTIC_TOKEN_COUNT) * 1_000_000;
}
