import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';

import { GreekText } from '@/components/ui/GreekText';
import { ThemedText } from '@/components/ui/ThemedText';
import { CORNER, SPACE } from '@/constants/layout';
import { NO_BREAK_SPACE, type GREEK_STYLES } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';
import type { DiffSegment, DiffWord } from '@/lib/typing/answerDiff';

import { CARD_TEXT_INSET } from './cardLayout';
import { useSingleLineGreekStyle } from './useSingleLineGreekStyle';

const UNDERLINE_WIDTH = 3;
const HIGHLIGHT_PADDING = 3;
const GAP_MARK_SIZE = 12;

/** The underlines differ in pattern, so that the diff does not rely on color. */
const APPEARANCES = {
  wrong: { color: 'red', tint: 'redTint', dashPattern: [3, 3] },
  correction: { color: 'green', tint: 'greenTint', dashPattern: undefined },
} as const;

interface DiffLineProps {
  caption: string;
  text: string;
  /** The segments of `text`. */
  words: DiffWord[];
  variant: keyof typeof GREEK_STYLES;
}

export function DiffLine({ caption, text, words, variant }: DiffLineProps): ReactNode {
  const highlightCount = words.flat().filter(({ kind }) => kind !== 'match').length;
  const horizontalInset = CARD_TEXT_INSET + 2 * HIGHLIGHT_PADDING * highlightCount;
  const textStyle = useSingleLineGreekStyle(text, variant, horizontalInset);
  return (
    <View>
      <ThemedText variant="caption" color="textSecondary" align="center">
        {caption}
      </ThemedText>
      <View accessible aria-label={text} accessibilityLanguage="el" style={styles.line}>
        {words.map((segments, wordIndex) => (
          <View key={wordIndex} style={styles.word}>
            {segments.map((segment, index) => (
              <Segment key={index} segment={segment} variant={variant} textStyle={textStyle} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

interface SegmentProps {
  segment: DiffSegment;
  variant: keyof typeof GREEK_STYLES;
  textStyle: TextStyle;
}

function Segment({ segment: { kind, text }, variant, textStyle }: SegmentProps): ReactNode {
  const colors = useColors();

  if (kind === 'match') {
    return (
      <GreekText variant={variant} style={textStyle}>
        {text}
      </GreekText>
    );
  }

  if (kind === 'gap') {
    return (
      <View testID="diff-gap" style={[styles.gap, { backgroundColor: colors.redTint }]}>
        <Svg width={GAP_MARK_SIZE} height={GAP_MARK_SIZE} viewBox="0 0 12 12">
          <Polyline
            points="2,9 6,2 10,9"
            fill="none"
            stroke={colors.red}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }

  const { color, tint, dashPattern } = APPEARANCES[kind];
  return (
    <View testID={`diff-${kind}`} style={[styles.highlight, { backgroundColor: colors[tint] }]}>
      <GreekText variant={variant} color={color} style={textStyle}>
        {text.replaceAll(' ', NO_BREAK_SPACE)}
      </GreekText>
      <View style={styles.underline}>
        <Svg width="100%" height={UNDERLINE_WIDTH}>
          <Line
            x2="100%"
            y1="50%"
            y2="50%"
            stroke={colors[color]}
            strokeWidth={UNDERLINE_WIDTH}
            strokeDasharray={dashPattern}
          />
        </Svg>
      </View>
    </View>
  );
}

const WRAPPING_ROW = { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  line: { ...WRAPPING_ROW, columnGap: SPACE.sm },
  word: { ...WRAPPING_ROW, maxWidth: '100%' },
  gap: { borderRadius: CORNER.control, justifyContent: 'flex-end' },
  highlight: {
    maxWidth: '100%',
    paddingHorizontal: HIGHLIGHT_PADDING,
    paddingBottom: UNDERLINE_WIDTH,
    borderRadius: CORNER.control,
  },
  underline: { position: 'absolute', left: SPACE.xs, right: SPACE.xs, bottom: 0 },
});
