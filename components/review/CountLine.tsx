import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { QUEUE_COLORS } from '@/constants/colors';
import {
  describeCounts,
  QUEUE_KIND_BY_STATE,
  QUEUE_KINDS,
  type QueueCounts,
} from '@/lib/queue/cardQueue';
import type { CardState } from '@/lib/scheduling/card';

interface CountLineProps {
  counts: QueueCounts;
  /** The state of the displayed card, whose count is underlined. */
  cardState: CardState;
}

/** The remaining cards, as new + learning + due. */
export function CountLine({ counts, cardState }: CountLineProps): ReactNode {
  return (
    <ThemedText
      aria-label={describeCounts(counts)}
      variant="caption"
      color="textSecondary"
      align="center"
    >
      {QUEUE_KINDS.map((kind, index) => (
        <Fragment key={kind}>
          {index > 0 && ' + '}
          <ThemedText
            variant="captionEmphasis"
            color={QUEUE_COLORS[kind]}
            style={kind === QUEUE_KIND_BY_STATE[cardState] && styles.current}
          >
            {counts[kind]}
          </ThemedText>
        </Fragment>
      ))}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ current: { textDecorationLine: 'underline' } });
