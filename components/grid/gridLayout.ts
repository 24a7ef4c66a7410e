import { GUTTER, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { GREEK_STYLES, MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import type { GridTable } from '@/lib/grid/gridTables';
import { sumValues } from '@/lib/math/sumValues';
import { estimateGreekWidth } from '@/lib/text/greekTextWidth';

export const TABLE_GAP = SPACE.md;
export const CELL_PADDING = 10;
export const STAGE_MARK_SIZE = 9;
export const STAGE_MARK_GAP = 5;

const CELL_INSET = CELL_PADDING + STAGE_MARK_SIZE + STAGE_MARK_GAP + SPACE.sm;
/** The gutters and side borders of a table that is shown as a card. */
const CARD_INSET = 2 * (GUTTER + 1);
/** An upper estimate of a label's width in em: its capital, and the mean of its other letters. */
const LABEL_EM_WIDTHS = { capital: 1, other: 0.5 };

/** A range of offsets along one axis. */
export interface Span {
  start: number;
  end: number;
}

export interface TableLayout extends GridTable {
  /** The offset of the header, which includes the gap above the table. */
  top: number;
  bodyHeight: number;
  rowLabelWidth: number;
  columnWidths: number[];
  /** The width beside the row labels, in which the columns scroll. */
  viewportWidth: number;
  /** The sum of `columnWidths`. */
  scrollWidth: number;
  isScrollable: boolean;
}

export interface CellPosition {
  table: TableLayout;
  /** From the table's first column. */
  x: Span;
  /** From the top of the grid. */
  y: Span;
}

/** The horizontal scroll offset of each table that has one, by title. */
export type ColumnOffsets = Record<string, number>;

interface Heights {
  headerHeight: number;
  groupTitleHeight: number;
  rowHeight: number;
}

export interface GridLayout extends Heights {
  /** True if every table fits in a card. Otherwise the tables use the gutters too. */
  isInset: boolean;
  height: number;
  tables: TableLayout[];
}

/**
 * Computes every size of the grid without rendering it, so that the list can open at any cell and
 * mount only the tables near the viewport. A column is at least as wide as its longest form.
 */
export function computeGridLayout(
  tables: GridTable[],
  windowWidth: number,
  fontScale: number,
): GridLayout {
  const formScale = Math.min(fontScale, MAX_FONT_SCALE.content);
  const labelScale = Math.min(fontScale, MAX_FONT_SCALE.bar);
  const heights = computeHeights(formScale, labelScale);
  const sizedTables = tables.map((table) => ({
    ...table,
    ...computeMinimumWidths(table, formScale, labelScale),
  }));

  const contentWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH);
  const cardWidth = contentWidth - CARD_INSET;
  const isInset =
    windowWidth > MAX_CONTENT_WIDTH ||
    sizedTables.every((table) => table.rowLabelWidth + sumValues(table.columnWidths) <= cardWidth);

  const tableLayouts: TableLayout[] = [];
  let top = 0;
  for (const table of sizedTables) {
    const viewportWidth = (isInset ? cardWidth : contentWidth) - table.rowLabelWidth;
    const spareWidth = viewportWidth - sumValues(table.columnWidths);
    const extraWidth = Math.max(0, spareWidth) / table.columnWidths.length;
    const bodyHeight = computeBodyHeight(table, heights);
    tableLayouts.push({
      ...table,
      top,
      bodyHeight,
      viewportWidth,
      columnWidths: table.columnWidths.map((width) => width + extraWidth),
      scrollWidth: viewportWidth - Math.min(0, spareWidth),
      isScrollable: spareWidth < 0,
    });
    top += heights.headerHeight + bodyHeight;
  }
  return { ...heights, isInset, height: top, tables: tableLayouts };
}

export function findCellPosition(layout: GridLayout, formId: string | null): CellPosition | null {
  for (const table of layout.tables) {
    let top = table.top + layout.headerHeight;
    for (const group of table.groups) {
      if (group.title !== null) top += layout.groupTitleHeight;
      for (const row of group.rows) {
        const columnIndex = row.cells.findIndex((form) => form?.id === formId);
        if (columnIndex >= 0) {
          const x = {
            start: sumValues(table.columnWidths.slice(0, columnIndex)),
            end: sumValues(table.columnWidths.slice(0, columnIndex + 1)),
          };
          return { table, x, y: { start: top, end: top + layout.rowHeight } };
        }
        top += layout.rowHeight;
      }
    }
  }
  return null;
}

/** Returns the index of the table that contains the vertical `offset`, or of the nearest one. */
export function findTableIndex(layout: GridLayout, offset: number): number {
  return Math.max(0, layout.tables.filter((table) => table.top <= offset).length - 1);
}

/** Returns the scroll offset nearest to `offset` that shows `span`, or its start if it cannot fit. */
export function getOffsetShowingSpan(span: Span, offset: number, viewportLength: number): number {
  return Math.max(0, Math.min(span.start, Math.max(offset, span.end - viewportLength)));
}

function computeHeights(formScale: number, labelScale: number): Heights {
  const titleHeight = Math.ceil(TEXT_STYLES.bodyEmphasis.lineHeight * labelScale) + SPACE.lg;
  const labelHeight = Math.ceil(TEXT_STYLES.caption.lineHeight * labelScale) + SPACE.sm;
  const formHeight = Math.ceil(GREEK_STYLES.grid.lineHeight * formScale) + SPACE.lg;
  return {
    headerHeight: TABLE_GAP + titleHeight + labelHeight,
    groupTitleHeight: labelHeight + SPACE.xs,
    rowHeight: Math.max(MIN_TOUCH_SIZE, formHeight),
  };
}

function computeBodyHeight({ groups }: GridTable, heights: Heights): number {
  const titleCount = groups.filter((group) => group.title !== null).length;
  const rowCount = sumValues(groups.map((group) => group.rows.length));
  return titleCount * heights.groupTitleHeight + rowCount * heights.rowHeight;
}

function computeMinimumWidths(
  table: GridTable,
  formScale: number,
  labelScale: number,
): Pick<TableLayout, 'rowLabelWidth' | 'columnWidths'> {
  const rows = table.groups.flatMap((group) => group.rows);
  const rowLabelWidths = rows
    .filter((row) => row.label !== '')
    .map((row) => GUTTER + estimateLabelWidth(row.label, labelScale) + SPACE.sm);
  const fontSize = GREEK_STYLES.grid.fontSize * formScale;
  return {
    // Without row labels, this aligns the first column with the table's title.
    rowLabelWidth: Math.max(GUTTER - CELL_PADDING, ...rowLabelWidths),
    columnWidths: table.columnLabels.map((label, columnIndex) => {
      const texts = rows.map((row) => row.cells[columnIndex]?.text ?? '');
      return Math.max(
        estimateLabelWidth(label, labelScale) + CELL_PADDING + SPACE.xs,
        ...texts.map((text) => estimateGreekWidth(text, fontSize) + CELL_INSET),
      );
    }),
  };
}

function estimateLabelWidth(label: string, labelScale: number): number {
  const emWidth = LABEL_EM_WIDTHS.capital + (label.length - 1) * LABEL_EM_WIDTHS.other;
  return Math.ceil(emWidth * TEXT_STYLES.caption.fontSize * labelScale);
}
