import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { PanelHeading } from '@/components/ui/PanelHeading';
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
        <PanelHeading title={title} trailing={caption} />
        {children}
      </View>
      {footer}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, gap: SPACE.sm },
});
