import type { VerificationResult } from './types';

/** Returns the result of `totalCount` comparisons, each of which matched or is in `mismatches`. */
export function createVerificationResult(
  measurement: Omit<VerificationResult, 'matchCount'>,
): VerificationResult {
  return { ...measurement, matchCount: measurement.totalCount - measurement.mismatches.length };
}
