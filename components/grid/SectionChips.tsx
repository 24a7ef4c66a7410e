import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { CONTENT_COLUMN, GUTTER, SPACE } from '@/constants/layout';

/** How far from the left edge the active chip rests, so that the one before it can be tapped. */
const ACTIVE_CHIP_INSET = 120;

interface SectionChipsProps {
  sections: string[];
  activeSection: string;
  onSelect: (section: string) => void;
}

/** A row of chips that jump to a tense or degree. It keeps the active chip in view. */
export function SectionChips({ sections, activeSection, onSelect }: SectionChipsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const isMotionReduced = useReducedMotion();
  const offset = Math.max(0, (chipOffsets[activeSection] ?? 0) - ACTIVE_CHIP_INSET);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Jump to"
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {sections.map((section) => (
        <View
          key={section}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [section]: layout.x }))
          }
        >
          <Chip
            role="radio"
            label={section}
            isSelected={section === activeSection}
            onPress={() => onSelect(section)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: GUTTER, gap: SPACE.sm },
});
