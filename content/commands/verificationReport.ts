import type { VerificationResult } from '../types';

/** A rate with a threshold fails if nothing was compared. */
export function isPassing({ matchCount, totalCount, minimumRate }: VerificationResult): boolean {
  return minimumRate === null || (totalCount > 0 && matchCount / totalCount >= minimumRate);
}

function formatPercentage(rate: number): string {
  return `${(rate * 100).toFixed(2)}%`;
}

export function formatResult(result: VerificationResult): string {
  const { label, matchCount, totalCount, minimumRate } = result;
  const rate = totalCount > 0 ? formatPercentage(matchCount / totalCount) : 'no data';
  const measurement = `${label}: ${rate} (${matchCount} of ${totalCount})`;
  if (minimumRate === null) return `     ${measurement}`;
  return `${isPassing(result) ? 'pass' : 'FAIL'} ${measurement}, minimum ${formatPercentage(minimumRate)}`;
}

export function formatMismatches(results: VerificationResult[]): string {
  return results
    .map(({ label, mismatches }) => `# ${label}\n${mismatches.join('\n')}\n`)
    .join('\n');
}
