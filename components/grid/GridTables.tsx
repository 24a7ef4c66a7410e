import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import { CONTENT_COLUMN, GUTTER } from '@/constants/layout';
import { createGridTables } from '@/lib/grid/gridTables';
import type { Form } from '@/lib/lexicon/forms';

import {
  computeGridLayout,
  findCellPosition,
  getOffsetShowingSpan,
  type GridLayout,
  type TableLayout,
} from './gridLayout';
import { SectionChips } from './SectionChips';
import { TableBody } from './TableBody';
import { TableHeader } from './TableHeader';
import { useGridScroll } from './useGridScroll';

/** A table is two list items, so that its header can stick while its body scrolls. */
const ITEMS_PER_TABLE = 2;
/** In viewport heights: the visible one, one above and one below. */
const RENDER_WINDOW_SIZE = 3;

interface ListItem {
  part: 'header' | 'body';
  table: TableLayout;
  scrollX: SharedValue<number>;
  offset: number;
  length: number;
}

interface GridTablesProps {
  forms: Form[];
  selectedFormId: string | null;
  renderCell: (form: Form, width: number) => ReactNode;
}

/** The virtualized tables of a paradigm, below the chips that jump to its sections. */
export function GridTables({ forms, selectedFormId, renderCell }: GridTablesProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => computeGridLayout(createGridTables(forms), width, fontScale),
    [forms, width, fontScale],
  );
  const [initialFormId] = useState(selectedFormId);
  const items = useMemo(() => createListItems(layout, initialFormId), [layout, initialFormId]);
  const selectedCell = useMemo(
    () => findCellPosition(layout, selectedFormId),
    [layout, selectedFormId],
  );
  const listRef = useRef<FlatList<ListItem>>(null);
  const { initialTables, activeTableIndex, jumpToTable, scrollProps } = useGridScroll(
    listRef,
    layout,
    selectedCell,
  );
  const tableSections = layout.tables.map((table) => table.section);
  const sections = [...new Set(tableSections)];

  function renderItem({ item: { part, table, scrollX } }: { item: ListItem }): ReactElement {
    if (part === 'header') return <TableHeader layout={layout} table={table} scrollX={scrollX} />;
    return (
      <TableBody
        layout={layout}
        table={table}
        scrollX={scrollX}
        selectedColumn={selectedCell?.table === table ? selectedCell.x : null}
        renderCell={renderCell}
      />
    );
  }

  return (
    <>
      {sections.length > 1 && layout.tables.length > 2 && (
        <SectionChips
          sections={sections}
          activeSection={tableSections[activeTableIndex] ?? ''}
          onSelect={(section) => jumpToTable(tableSections.indexOf(section))}
        />
      )}
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ part, table }) => `${table.title} ${part}`}
        getItemLayout={(_, index) => {
          const { offset = 0, length = 0 } = items[index] ?? {};
          return { index, offset, length };
        }}
        stickyHeaderIndices={layout.tables.map((_, tableIndex) => tableIndex * ITEMS_PER_TABLE)}
        initialScrollIndex={initialTables.firstIndex * ITEMS_PER_TABLE}
        initialNumToRender={initialTables.count * ITEMS_PER_TABLE}
        maxToRenderPerBatch={ITEMS_PER_TABLE}
        windowSize={RENDER_WINDOW_SIZE}
        style={styles.list}
        contentContainerStyle={[styles.content, layout.isInset && styles.insetContent]}
        {...scrollProps}
      />
    </>
  );
}

/** The table that contains `initialFormId` starts scrolled to that form's column. */
function createListItems(layout: GridLayout, initialFormId: string | null): ListItem[] {
  const { headerHeight } = layout;
  const cell = findCellPosition(layout, initialFormId);
  return layout.tables.flatMap((table) => {
    const scrollX = makeMutable(
      cell?.table === table ? getOffsetShowingSpan(cell.x, 0, table.viewportWidth) : 0,
    );
    return [
      { part: 'header', table, scrollX, offset: table.top, length: headerHeight },
      { part: 'body', table, scrollX, offset: table.top + headerHeight, length: table.bodyHeight },
    ];
  });
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { ...CONTENT_COLUMN, paddingBottom: GUTTER },
  insetContent: { paddingHorizontal: GUTTER },
});
