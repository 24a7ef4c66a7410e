import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { CORNER, GUTTER, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

import { GridLabel } from './GridLabel';
import {
  CELL_PADDING,
  TABLE_GAP,
  type ColumnOffsets,
  type GridLayout,
  type TableLayout,
} from './gridLayout';

interface TableHeaderProps {
  layout: GridLayout;
  table: TableLayout;
  columnOffsets: SharedValue<ColumnOffsets>;
}

/**
 * A table's title and column labels, with a bar that shows which part of a wide table is in view.
 * VoiceOver skips the labels, since each cell has its parse.
 */
export function TableHeader({ layout, table, columnOffsets }: TableHeaderProps): ReactNode {
  const styles = useStyles();
  const { title } = table;
  const visibleFraction = table.viewportWidth / table.scrollWidth;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(columnOffsets.get()[title] ?? 0) }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (columnOffsets.get()[title] ?? 0) * visibleFraction }],
  }));
  return (
    <View style={[styles.backdrop, { height: layout.headerHeight }]}>
      <View style={[styles.header, layout.isInset && styles.insetHeader]}>
        <GridLabel role="heading" variant="bodyEmphasis" color="textPrimary" style={styles.title}>
          {title}
        </GridLabel>
        {table.isScrollable && (
          <Animated.View
            style={[
              styles.thumb,
              { left: table.rowLabelWidth, width: table.viewportWidth * visibleFraction },
              thumbStyle,
            ]}
          />
        )}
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
    overflow: 'hidden',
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
  thumb: {
    position: 'absolute',
    bottom: 0,
    height: 3,
    borderRadius: CORNER.pill,
    backgroundColor: colors.textTertiary,
  },
  viewport: { overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { paddingLeft: CELL_PADDING },
}));
