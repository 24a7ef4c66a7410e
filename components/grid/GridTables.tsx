import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CONTENT_COLUMN, GUTTER } from '@/constants/layout';
import { createGridTables } from '@/lib/grid/gridTables';
import type { Form } from '@/lib/lexicon/forms';

import {
  computeGridLayout,
  findCellPosition,
  getOffsetShowingSpan,
  type CellPosition,
  type ColumnOffsets,
} from './gridLayout';
import { SectionChips } from './SectionChips';
import { TableBody } from './TableBody';
import { TableHeader } from './TableHeader';
import { useGridScroll } from './useGridScroll';

/** Fewer tables than this fit on one screen, where chips would have nothing to jump to. */
const MIN_TABLE_COUNT_FOR_CHIPS = 3;

interface GridTablesProps {
  forms: Form[];
  selectedFormId: string | null;
  renderCell: (form: Form, width: number) => ReactNode;
}

/** The tables of a paradigm, below the chips that jump to its sections. A distant table is a spacer. */
export function GridTables({ forms, selectedFormId, renderCell }: GridTablesProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => computeGridLayout(createGridTables(forms), width, fontScale),
    [forms, width, fontScale],
  );
  const selectedCell = useMemo(
    () => findCellPosition(layout, selectedFormId),
    [layout, selectedFormId],
  );
  const columnOffsets = useSharedValue(getInitialColumnOffsets(selectedCell));
  const scrollRef = useRef<ScrollView>(null);
  const { activeTableIndex, isTableNearViewport, jumpToTable, scrollProps } = useGridScroll(
    scrollRef,
    layout,
    selectedCell,
  );
  const tableSections = layout.tables.map((table) => table.section);
  const sections = [...new Set(tableSections)];

  // Only a direct child of the scroll view can stick, so a header is a sibling of its body.
  const elements = layout.tables.flatMap((table, tableIndex): ReactElement[] => {
    if (!isTableNearViewport(tableIndex)) {
      return [
        <View key={table.title} style={{ height: layout.headerHeight + table.bodyHeight }} />,
      ];
    }
    return [
      <TableHeader
        key={`${table.title} header`}
        layout={layout}
        table={table}
        columnOffsets={columnOffsets}
      />,
      <TableBody
        key={`${table.title} body`}
        layout={layout}
        table={table}
        columnOffsets={columnOffsets}
        selectedColumn={selectedCell?.table === table ? selectedCell.x : null}
        renderCell={renderCell}
      />,
    ];
  });

  return (
    <>
      {sections.length > 1 && layout.tables.length >= MIN_TABLE_COUNT_FOR_CHIPS && (
        <SectionChips
          sections={sections}
          activeSection={tableSections[activeTableIndex] ?? ''}
          onSelect={(section) => jumpToTable(tableSections.indexOf(section))}
        />
      )}
      <ScrollView
        ref={scrollRef}
        aria-label="Inflection grid"
        stickyHeaderIndices={elements.flatMap((element, index) =>
          element.type === TableHeader ? index : [],
        )}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, layout.isInset && styles.insetContent]}
        {...scrollProps}
      >
        {elements}
      </ScrollView>
    </>
  );
}

function getInitialColumnOffsets(cell: CellPosition | null): ColumnOffsets {
  if (cell === null) return {};
  return { [cell.table.title]: getOffsetShowingSpan(cell.x, 0, cell.table.viewportWidth) };
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { ...CONTENT_COLUMN, paddingBottom: GUTTER },
  insetContent: { paddingHorizontal: GUTTER },
});
