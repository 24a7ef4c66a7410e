import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/contexts/ThemeContext';

/** The page background, below the status bar. Whatever ends the screen clears the home indicator. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { background } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: background,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {children}
    </View>
  );
}
