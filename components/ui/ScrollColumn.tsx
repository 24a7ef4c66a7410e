import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, GUTTER, SPACE } from '@/constants/layout';

interface ScrollColumnProps {
  /** True if no tab bar or footer is below, so that the content itself must clear the home indicator. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** A screen's scrolling content, with gutters and a gap between its children. */
export function ScrollColumn({ hasBottomInset = false, children }: ScrollColumnProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: GUTTER + (hasBottomInset ? bottom : 0) },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    gap: SPACE.lg,
  },
});
