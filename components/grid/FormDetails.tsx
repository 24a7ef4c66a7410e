import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormText } from '@/components/ui/FormText';
import { MixedText } from '@/components/ui/MixedText';
import { ThemedText } from '@/components/ui/ThemedText';
import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import { QUEUE_COLORS, type ColorName } from '@/constants/colors';
import { GUTTER, SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useSetting } from '@/hooks/useSettings';
import { capitalizeText, describeFeatures } from '@/lib/grammar/labels';
import { describeCardHistory, describeCardState } from '@/lib/grid/cardText';
import { getFormGloss, type Form } from '@/lib/lexicon/forms';
import type { Card, CardState } from '@/lib/scheduling/card';

const STATE_COLORS: Record<CardState, ColorName> = {
  new: QUEUE_COLORS.new,
  learning: QUEUE_COLORS.learning,
  review: QUEUE_COLORS.due,
  relearning: QUEUE_COLORS.learning,
};

interface FormDetailsProps {
  form: Form;
  card: Card;
  isSuspended: boolean;
  now: Date;
}

/** The gloss, parse, alternatives and card state of the selected form. */
export function FormDetails({ form, card, isSuspended, now }: FormDetailsProps): ReactNode {
  const weights = useSetting('weights');
  const variant = useIsShortWindow() ? 'list' : 'title';
  const formStyle = useFittedGreekStyle(form.text, variant, 2 * GUTTER);
  const stateText = describeCardState(card, isSuspended, now);

  // VoiceOver's focus stays on the cell, far from these details.
  useAnnouncement(`${getFormGloss(form)}. ${stateText}`);

  return (
    <View style={styles.details}>
      <View style={styles.header}>
        <FormText form={form} variant={variant} style={[formStyle, styles.headerText]} />
        <ThemedText
          variant="captionEmphasis"
          color={isSuspended ? 'textSecondary' : STATE_COLORS[card.state]}
          style={styles.headerText}
        >
          {stateText}
        </ThemedText>
      </View>
      <ThemedText>“{getFormGloss(form)}”</ThemedText>
      {form.alternatives.length > 0 && (
        <MixedText
          text={`Also ${form.alternatives.join(', ')}`}
          color="textSecondary"
          greekProps={{ color: 'textPrimary' }}
        />
      )}
      <ThemedText variant="caption" color="textSecondary">
        {capitalizeText(describeFeatures(form.features))}
      </ThemedText>
      <ThemedText variant="caption" color="textSecondary">
        {describeCardHistory(card, now, weights)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  headerText: { flexShrink: 1 },
});
