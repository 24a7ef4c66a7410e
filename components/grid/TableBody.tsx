import { Fragment, memo, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { CORNER, GUTTER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { Form } from '@/lib/lexicon/forms';

import { GridLabel } from './GridLabel';
import {
  CELL_PADDING,
  getOffsetShowingSpan,
  STAGE_MARK_SIZE,
  type ColumnOffsets,
  type GridLayout,
  type Span,
  type TableLayout,
} from './gridLayout';

interface TableBodyProps {
  layout: GridLayout;
  table: TableLayout;
  /** Receives the horizontal scroll offset, and keeps it while the body is unmounted. */
  columnOffsets: SharedValue<ColumnOffsets>;
  /** The column to scroll into view, if the selected cell is in this table. */
  selectedColumn: Span | null;
  renderCell: (form: Form, width: number) => ReactNode;
}

/** The row labels and group titles, with the cells scrolling horizontally above them. */
export const TableBody = memo(function TableBody({
  layout,
  table,
  columnOffsets,
  selectedColumn,
  renderCell,
}: TableBodyProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isLaidOut, setIsLaidOut] = useState(false);
  const isMotionReduced = useReducedMotion();
  const { rowHeight, groupTitleHeight } = layout;
  const { title: tableTitle, viewportWidth, rowLabelWidth } = table;
  const handleScroll = useAnimatedScrollHandler((event) => {
    columnOffsets.set({ ...columnOffsets.get(), [tableTitle]: event.contentOffset.x });
  });

  useEffect(() => {
    if (!isLaidOut || selectedColumn === null) return;
    const offset = columnOffsets.get()[tableTitle] ?? 0;
    const x = getOffsetShowingSpan(selectedColumn, offset, viewportWidth);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [
    isLaidOut,
    selectedColumn,
    viewportWidth,
    isMotionReduced,
    scrollRef,
    columnOffsets,
    tableTitle,
  ]);

  function restoreOffset(): void {
    scrollRef.current?.scrollTo({ x: columnOffsets.get()[tableTitle] ?? 0, animated: false });
    setIsLaidOut(true);
  }

  return (
    <View style={[styles.body, layout.isInset && styles.insetBody, { height: table.bodyHeight }]}>
      {table.groups.map(({ title, rows }) => (
        <View key={title} aria-hidden>
          {title !== null && (
            <View style={[styles.labelRow, styles.groupTitle, { height: groupTitleHeight }]}>
              <GridLabel variant="captionEmphasis" color="textPrimary">
                {title}
              </GridLabel>
            </View>
          )}
          {rows.map(({ label }) => (
            <View key={label} style={[styles.labelRow, { height: rowHeight }]}>
              {label !== '' && (
                <View style={[styles.rowLabel, { width: rowLabelWidth }]}>
                  <GridLabel>{label}</GridLabel>
                </View>
              )}
            </View>
          ))}
        </View>
      ))}
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={table.isScrollable}
        scrollsToTop={false}
        style={[styles.cells, { left: rowLabelWidth }]}
        contentContainerStyle={styles.cellRows}
        onScroll={handleScroll}
        onContentSizeChange={restoreOffset}
      >
        {table.groups.map(({ title, rows }) => (
          <View key={title} style={title !== null && { paddingTop: groupTitleHeight }}>
            {rows.map(({ label, cells }) => (
              <View key={label} style={[styles.cellRow, { height: rowHeight }]}>
                {table.columnWidths.map((width, columnIndex) => {
                  const form = cells[columnIndex];
                  return (
                    <Fragment key={columnIndex}>
                      {form ? renderCell(form, width) : <EmptyCell width={width} />}
                    </Fragment>
                  );
                })}
              </View>
            ))}
          </View>
        ))}
      </Animated.ScrollView>
    </View>
  );
});

function EmptyCell({ width }: { width: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.emptyCell, { width }]}>
      <View style={styles.dash} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  insetBody: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomLeftRadius: CORNER.panel,
    borderBottomRightRadius: CORNER.panel,
  },
  labelRow: { justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.border },
  groupTitle: { paddingLeft: GUTTER, backgroundColor: colors.fill },
  rowLabel: {
    flex: 1,
    paddingLeft: GUTTER,
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  cells: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  cellRows: { flexDirection: 'column' },
  cellRow: { flexDirection: 'row' },
  emptyCell: { paddingLeft: CELL_PADDING, justifyContent: 'center' },
  dash: { width: STAGE_MARK_SIZE, height: 1, backgroundColor: colors.textSecondary },
}));
