import { MAX_FREQUENCY_RANK } from '@/lib/grammar/categories';

/** Returns the frequency rank that `query` names ("500", "#1,200"), or null if it names none. */
export function parseRankQuery(query: string): number | null {
  const digits = query.replace(/[#,.\s]/g, '');
  const rank = /^\d+$/.test(digits) ? Number(digits) : 0;
  return rank >= 1 && rank <= MAX_FREQUENCY_RANK ? rank : null;
}
