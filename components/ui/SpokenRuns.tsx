import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { containsGreek } from '@/lib/text/scripts';

const SPEAKABLE_PATTERN = /[\p{L}\p{N}+]/u;

interface SpokenRunsProps {
  /** The text of `children`, split where the language changes. A run with `onPress` is a link. */
  runs: { text: string; onPress?: () => void }[];
  /** A text with `accessible={false}`. */
  children: ReactNode;
}

/**
 * iOS speaks a text in one language, and ignores that of nested text. This gives VoiceOver one
 * invisible element per run instead, so that each is spoken by the right voice.
 */
export function SpokenRuns({ runs, children }: SpokenRunsProps): ReactNode {
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, styles.runs]}>
        {runs
          .filter(({ text }) => SPEAKABLE_PATTERN.test(text))
          .map(({ text, onPress }, index) => (
            <View
              key={index}
              accessible
              role={onPress && 'link'}
              aria-label={text.trim()}
              accessibilityLanguage={containsGreek(text) ? 'el' : undefined}
              onAccessibilityTap={onPress}
              style={{ flex: text.length }}
            />
          ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ runs: { flexDirection: 'row' } });
