import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

import { ThemedText } from './ThemedText';

interface PanelHeadingProps {
  title: string;
  /** A string gets the caption style; an element is rendered as it is. */
  trailing?: ReactNode;
}

export function PanelHeading({ title, trailing }: PanelHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <ThemedText role="heading" variant="heading">
        {title}
      </ThemedText>
      {typeof trailing === 'string' ? (
        <ThemedText variant="caption" color="textSecondary">
          {trailing}
        </ThemedText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
