import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, GUTTER, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

/** Holds a screen's main action above the home indicator. */
export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACE.md) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: SPACE.md },
  content: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, gap: SPACE.sm },
}));
