import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGridRoute } from '@/components/grid/gridRoute';
import { getLemmaRoute } from '@/components/lexicon/lemmaRoute';
import { Button } from '@/components/ui/Button';
import { ThemedText } from '@/components/ui/ThemedText';
import { QUEUE_COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { StudyCard } from '@/lib/cards/studyCard';
import { DECK_LABELS } from '@/lib/grammar/labels';

/** The card's deck, whether it is new, and the links to its word. */
export function CardHeader({ studyCard: { form, card } }: { studyCard: StudyCard }): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.header}>
      <ThemedText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.deck}
      >
        {card.state === 'new' && (
          <>
            <ThemedText
              variant="captionEmphasis"
              color={QUEUE_COLORS.new}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              New
            </ThemedText>
            {' · '}
          </>
        )}
        {DECK_LABELS[form.deck]}
      </ThemedText>
      <Button
        variant="text"
        icon={BookOpen}
        label="Entry"
        onPress={() => router.navigate(getLemmaRoute(form.lemmaId))}
      />
      <Button
        variant="text"
        icon={Table2}
        label="Grid"
        onPress={() => router.navigate(getGridRoute(form.lemmaId, [form.id]))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  deck: { flex: 1 },
});
