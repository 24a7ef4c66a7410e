import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/useGoBack';

import { BarButton } from './BarButton';
import { ThemedText } from './ThemedText';

interface NavigationBarProps {
  /** A string gets the bar's text style; an element is rendered as it is. */
  title?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationBar({ title, trailing }: NavigationBarProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        <BarButton icon={ChevronLeft} label="Back" onPress={goBack} />
      </View>
      {typeof title === 'string' ? (
        <ThemedText role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          {title}
        </ThemedText>
      ) : (
        title
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, padding: SPACE.xs, flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1 },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
