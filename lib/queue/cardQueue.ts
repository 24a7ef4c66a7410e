import { sumValues } from '@/lib/math/sumValues';
import type { CardState } from '@/lib/scheduling/card';

/** The three columns of the count line and of the deck table. */
export const QUEUE_KINDS = ['new', 'learning', 'due'] as const;
type QueueKind = (typeof QUEUE_KINDS)[number];
export type QueueCounts = Record<QueueKind, number>;

export const QUEUE_KIND_BY_STATE: Record<CardState, QueueKind> = {
  new: 'new',
  learning: 'learning',
  relearning: 'learning',
  review: 'due',
};

export interface QueueHead {
  /** The form to show next, or null if the queue is empty. */
  formId: string | null;
  /** The remaining cards, `formId` included. */
  counts: QueueCounts;
}

/** The source of a review session's cards. */
export interface CardQueue {
  /** `gradedFormIds` lists the session's grades so far, oldest first, without undone ones. */
  readHead(now: Date, gradedFormIds: string[]): Promise<QueueHead>;
}

export function getTotalCount(counts: QueueCounts): number {
  return counts.new + counts.learning + counts.due;
}

/** Returns "20 new, 3 learning, 21 due". */
export function describeCounts(counts: QueueCounts): string {
  return QUEUE_KINDS.map((kind) => `${counts[kind]} ${kind}`).join(', ');
}

/** Assumed study time per card. A new or learning card is shown more than once. */
const SECONDS_PER_CARD: Record<QueueKind, number> = { new: 20, learning: 10, due: 7 };

export function estimateMinutes(counts: QueueCounts): number {
  const seconds = sumValues(QUEUE_KINDS.map((kind) => counts[kind] * SECONDS_PER_CARD[kind]));
  return Math.ceil(seconds / 60);
}
