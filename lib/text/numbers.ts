const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** Returns "10,000" for 10000. */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Returns "1 card" or "1,200 cards". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "90%" for 0.9. */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Returns minutes and seconds: "6:40" for 400,000. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
