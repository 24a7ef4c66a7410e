import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';

import { ThemedText } from './ThemedText';

/** The small heading above a group of rows or chips. */
export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <ThemedText role="heading" variant="caption" color="textSecondary" style={styles.label}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: SPACE.xs, fontWeight: '500' } });
