import { capitalizeText } from '@/lib/grammar/labels';
import type { Card } from '@/lib/scheduling/card';
import { formatDueTime } from '@/lib/scheduling/dueText';
import { getRetrievability } from '@/lib/scheduling/scheduler';
import { formatCount, formatPercentage } from '@/lib/text/numbers';

/** Returns "New", "Review · due in 6 days" or "Review · suspended". */
export function describeCardState(card: Card, isSuspended: boolean, now: Date): string {
  const state = capitalizeText(card.state);
  if (isSuspended) return `${state} · suspended`;
  return card.state === 'new' ? state : `${state} · due ${formatDueTime(card.due, now)}`;
}

/** Returns "4 reviews · 0 lapses · 94% likely to recall". */
export function describeCardHistory(card: Card, now: Date, weights: readonly number[]): string {
  if (card.state === 'new') return 'Not studied yet';
  return [
    formatCount(card.reps, 'review'),
    formatCount(card.lapses, 'lapse'),
    `${formatPercentage(getRetrievability(card, now, weights))} likely to recall`,
  ].join(' · ');
}
