import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { Lemma } from '@/lib/lexicon/lemmas';

import { GridLabel } from './GridLabel';

export function GridTitle({ lemma }: { lemma: Lemma }): ReactNode {
  return (
    <View style={styles.title}>
      <GreekText
        role="heading"
        variant="list"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {lemma.headword}
      </GreekText>
      <GridLabel>{lemma.gloss}</GridLabel>
    </View>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: '60%', alignItems: 'center' } });
