import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGridRoute } from '@/components/grid/gridRoute';
import { getLemmaRoute } from '@/components/lexicon/lemmaRoute';
import { Button } from '@/components/ui/Button';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { DECK_LABELS } from '@/lib/grammar/labels';
import type { Form } from '@/lib/lexicon/forms';

/** The card's deck, and the links to its word. */
export function CardHeader({ form }: { form: Form }): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.header}>
      <ThemedText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.deck}
      >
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
