import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { ThemedText } from '@/components/ui/ThemedText';

/** The Greek and Greek Extended blocks. With the group, `split` puts Greek at the odd indices. */
const GREEK_WORD_PATTERN = /((?:[\u0370-\u03FF\u1F00-\u1FFF]\p{M}*)+)/u;

export function containsGreek(text: string): boolean {
  return GREEK_WORD_PATTERN.test(text);
}

/** English text whose Greek words are set in the Greek font. */
export function MixedText({ text, ...props }: TextProps & { text: string }): ReactNode {
  return (
    <ThemedText {...props}>
      {text
        .split(GREEK_WORD_PATTERN)
        .map((part, index) => (index % 2 === 0 ? part : <GreekText key={index}>{part}</GreekText>))}
    </ThemedText>
  );
}
