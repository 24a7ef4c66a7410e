import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';

interface EntryPanelProps {
  title: string;
  /** Shown opposite the title. */
  caption?: string;
  children: ReactNode;
  /** Rows that span the panel, below its padded content. */
  footer?: ReactNode;
}

/** One titled section of an entry. */
export function EntryPanel({ title, caption, children, footer }: EntryPanelProps): ReactNode {
  return (
    <Panel>
      <View style={styles.content}>
        <View style={styles.header}>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {caption !== undefined && (
            <ThemedText variant="caption" color="textSecondary">
              {caption}
            </ThemedText>
          )}
        </View>
        {children}
      </View>
      {footer}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, gap: SPACE.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
