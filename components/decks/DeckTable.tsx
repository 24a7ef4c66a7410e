import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { QUEUE_COLORS } from '@/constants/colors';
import { ICON_SIZE, SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { summarizeFilter } from '@/lib/decks/filterSummary';
import type { Deck, Language } from '@/lib/grammar/categories';
import { capitalizeText, DECK_LABELS } from '@/lib/grammar/labels';
import { describeCounts, QUEUE_KINDS } from '@/lib/queue/cardQueue';
import type { DeckOverview } from '@/lib/queue/studyOverview';

/** A typical ending or word of each deck, shown in place of an icon. */
const DECK_EMBLEMS: Record<Language, Record<Deck, string>> = {
  modern: {
    verb: '-ω',
    noun: '-ος',
    adjective: '-ή',
    pronoun: 'εγώ',
    article: 'το',
    participle: '-ντας',
    other: 'και',
  },
  ancient: {
    verb: '-ω',
    noun: '-ος',
    adjective: '-ή',
    pronoun: 'σύ',
    article: 'ὁ',
    participle: '-ων',
    other: 'καί',
  },
};

export function DeckTable({ decks }: { decks: DeckOverview[] }): ReactNode {
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.header}>
        <ThemedText
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={styles.name}
        >
          Deck
        </ThemedText>
        {QUEUE_KINDS.map((kind) => (
          <ThemedText
            key={kind}
            variant="small"
            color={QUEUE_COLORS[kind]}
            align="center"
            maxFontSizeMultiplier={1}
            style={styles[kind]}
          >
            {capitalizeText(kind)}
          </ThemedText>
        ))}
      </View>
      <RowGroup footnote="Tap a deck to choose which forms you study.">
        {decks.map((deck) => (
          <DeckRow key={deck.filter.deck} {...deck} />
        ))}
      </RowGroup>
    </View>
  );
}

function DeckRow({ filter, counts }: DeckOverview): ReactNode {
  const router = useRouter();
  const { language, deck, enabled } = filter;
  const summary = summarizeFilter(filter);
  return (
    <Touchable
      aria-label={`${DECK_LABELS[deck]}, ${summary}, ${describeCounts(counts)}`}
      onPress={() => router.navigate(`/deck/${deck}`)}
      style={styles.row}
    >
      <GreekText
        variant="grid"
        color={enabled ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={1}
        style={styles.emblem}
      >
        {DECK_EMBLEMS[language][deck]}
      </GreekText>
      <View style={styles.name}>
        <ThemedText
          variant="bodyEmphasis"
          color={enabled ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {DECK_LABELS[deck]}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="textSecondary"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {summary}
        </ThemedText>
      </View>
      {QUEUE_KINDS.map((kind) => (
        <ThemedText
          key={kind}
          variant="bodyEmphasis"
          color={counts[kind] === 0 ? 'textTertiary' : QUEUE_COLORS[kind]}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles[kind]}
        >
          {counts[kind]}
        </ThemedText>
      ))}
      <Icon glyph={ChevronRight} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.sm },
  header: { flexDirection: 'row', paddingLeft: SPACE.lg, paddingRight: SPACE.sm + ICON_SIZE.row },
  row: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  emblem: { width: 56 },
  name: { flex: 1 },
  new: { width: 36 },
  learning: { width: 52 },
  due: { width: 40 },
});
