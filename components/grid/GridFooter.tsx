import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, CORNER, GUTTER, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

/** The sheet below the grid. With large type it scrolls, so that the grid keeps most of the screen. */
export function GridFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.sheet}>
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(bottom, SPACE.md) }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    ...CONTENT_COLUMN,
    maxHeight: '36%',
    borderTopLeftRadius: CORNER.panel,
    borderTopRightRadius: CORNER.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  content: { paddingHorizontal: GUTTER, paddingTop: SPACE.md },
}));
