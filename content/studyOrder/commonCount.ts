/** How many forms are common for a lemma of rank up to 100, up to 1,000, and beyond. */
export type CommonCounts = readonly [top100: number, top1000: number, remainder: number];

export function getCommonCount([top100, top1000, remainder]: CommonCounts, rank: number): number {
  if (rank <= 100) return top100;
  return rank <= 1000 ? top1000 : remainder;
}
