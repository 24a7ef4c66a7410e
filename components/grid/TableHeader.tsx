import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { CORNER, GUTTER, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

import { GridLabel } from './GridLabel';
import { CELL_PADDING, TABLE_GAP, type GridLayout, type TableLayout } from './gridLayout';

interface TableHeaderProps {
  layout: GridLayout;
  table: TableLayout;
  /** The horizontal scroll offset of the table's body. */
  scrollX: SharedValue<number>;
}

/** A table's title and column labels. VoiceOver skips the labels, since each cell has its parse. */
export function TableHeader({ layout, table, scrollX }: TableHeaderProps): ReactNode {
  const styles = useStyles();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={[styles.backdrop, { height: layout.headerHeight }]}>
      <View style={[styles.header, layout.isInset && styles.insetHeader]}>
        <GridLabel role="heading" variant="bodyEmphasis" color="textPrimary" style={styles.title}>
          {table.title}
        </GridLabel>
        <View aria-hidden style={[styles.viewport, { marginLeft: table.rowLabelWidth }]}>
          <Animated.View style={[styles.columns, scrollStyle]}>
            {table.columnLabels.map((label, columnIndex) => (
              <View key={label} style={[styles.column, { width: table.columnWidths[columnIndex] }]}>
                <GridLabel>{label}</GridLabel>
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { paddingTop: TABLE_GAP, backgroundColor: colors.background },
  header: {
    flex: 1,
    paddingVertical: SPACE.sm,
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  insetHeader: {
    borderWidth: 1,
    borderTopLeftRadius: CORNER.panel,
    borderTopRightRadius: CORNER.panel,
  },
  title: { paddingHorizontal: GUTTER, paddingTop: 2 },
  viewport: { overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { paddingLeft: CELL_PADDING },
}));
