import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

import { Divider } from './Divider';
import { GroupLabel } from './GroupLabel';
import { Panel } from './Panel';
import { ThemedText } from './ThemedText';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows in one panel, with a divider between each two. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupLabel>{title}</GroupLabel>}
      <Panel>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
      {footnote !== undefined && (
        <ThemedText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  footnote: { paddingHorizontal: SPACE.xs },
});
