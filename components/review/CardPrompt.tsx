import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { ThemedText } from '@/components/ui/ThemedText';
import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import { SPACE } from '@/constants/layout';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';
import type { StudyCard } from '@/lib/cards/studyCard';
import { capitalizeText, FEATURE_LABELS, getFormLabel } from '@/lib/grammar/labels';
import { getFormGloss, isUninflected } from '@/lib/lexicon/forms';

import { CARD_TEXT_INSET } from './cardLayout';

interface CardPromptProps {
  studyCard: StudyCard;
  isCompact: boolean;
}

export function CardPrompt({
  studyCard: { lemma, form, hasVariant },
  isCompact,
}: CardPromptProps): ReactNode {
  const headwordRef = useScreenReaderFocus();
  const headwordVariant = isCompact ? 'title' : 'prompt';
  const headwordStyle = useFittedGreekStyle(lemma.headword, headwordVariant, CARD_TEXT_INSET);
  const asksForMeaning = isUninflected(form);
  const { title, detail } = asksForMeaning
    ? {
        title: 'What does it mean?',
        detail: lemma.gender ? capitalizeText(FEATURE_LABELS.gender[lemma.gender]) : '',
      }
    : getFormLabel(form.features, hasVariant);

  return (
    <View style={{ gap: isCompact ? SPACE.xs : SPACE.lg }}>
      <View>
        <View ref={headwordRef} accessible aria-label={lemma.headword} accessibilityLanguage="el">
          <GreekText variant={headwordVariant} align="center" style={headwordStyle}>
            {lemma.headword}
          </GreekText>
        </View>
        {!asksForMeaning && (
          <ThemedText color="textSecondary" align="center">
            {lemma.gloss}
          </ThemedText>
        )}
      </View>
      <View accessible>
        <ThemedText variant="heading" color="accent" align="center">
          {title}
        </ThemedText>
        {detail !== '' && (
          <ThemedText variant="callout" align="center">
            {detail}
          </ThemedText>
        )}
      </View>
      {!asksForMeaning && (
        <ThemedText variant="callout" color="textSecondary" align="center">
          “{getFormGloss(form)}”
        </ThemedText>
      )}
    </View>
  );
}
