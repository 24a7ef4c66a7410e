import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

import { GreekText } from './GreekText';

/** The logo: a δ on a card, with a second card behind it. */
export function AppMark(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={[styles.card, styles.backCard]} />
      <View style={styles.card}>
        <GreekText color="textOnAccent" allowFontScaling={false} style={styles.letter}>
          δ
        </GreekText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: 88,
    height: 104,
    borderRadius: CORNER.panel,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backCard: {
    position: 'absolute',
    opacity: 0.28,
    transform: [{ translateX: -6 }, { rotate: '-10deg' }],
  },
  letter: { fontSize: 72, lineHeight: 102 },
}));
