import {
  computeGridLayout,
  findCellPosition,
  findTableIndex,
  getOffsetShowingSpan,
} from './gridLayout';

const PHONE_WIDTH = 390;
const IPAD_WIDTH = 1024;

/** Returns a table of one row. Each form's id is its text. */
function createTable(...texts) {
  return {
    section: '',
    title: texts.join(),
    columnLabels: texts.map(() => 'Plural'),
    groups: [
      { title: null, rows: [{ label: 'Nom.', cells: texts.map((text) => ({ id: text, text })) }] },
    ],
  };
}

const NARROW_TABLE = createTable('ὁ', 'οἱ');
const WIDE_TABLE = createTable('πεπαιδευμένων', 'πεπαιδευμέναις', 'πεπαιδευμένοις');

describe('computeGridLayout', () => {
  it.each([
    ['a narrow table on a phone', NARROW_TABLE, PHONE_WIDTH, false],
    ['a wide table on a phone', WIDE_TABLE, PHONE_WIDTH, true],
    ['a wide table on an iPad', WIDE_TABLE, IPAD_WIDTH, false],
  ])('decides whether %s scrolls', (_, table, windowWidth, isScrollable) => {
    expect(computeGridLayout([table], windowWidth, 1).tables[0].isScrollable).toBe(isScrollable);
  });

  it.each([
    [true, [NARROW_TABLE]],
    [false, [NARROW_TABLE, WIDE_TABLE]],
  ])('insets the tables (%s) only if all of them fit', (isInset, tables) => {
    expect(computeGridLayout(tables, PHONE_WIDTH, 1).isInset).toBe(isInset);
  });

  // In Noto Serif SemiBold the word is 7.657 em wide. The padding and stage mark take 24 points.
  it.each([
    [1, 162],
    [2, 300],
  ])('fits the longest form of a column at font scale %d', (fontScale, minimumWidth) => {
    const layout = computeGridLayout([WIDE_TABLE], PHONE_WIDTH, fontScale);

    expect(layout.tables[0].columnWidths[1]).toBeGreaterThanOrEqual(minimumWidth);
  });
});

describe('findCellPosition', () => {
  const layout = computeGridLayout([NARROW_TABLE, WIDE_TABLE], PHONE_WIDTH, 1);

  it('counts the tables and headers above a cell', () => {
    expect(findCellPosition(layout, 'πεπαιδευμένων').y).toEqual({ start: 194, end: 238 });
  });

  it('returns null for a form that the grid lacks', () => {
    expect(findCellPosition(layout, 'λόγος')).toBeNull();
  });
});

describe('findTableIndex', () => {
  it.each([
    [-40, 0],
    [118, 0],
    [119, 1],
    [5000, 1],
  ])('maps offset %d to table %d', (offset, expectedIndex) => {
    const layout = computeGridLayout([NARROW_TABLE, WIDE_TABLE], PHONE_WIDTH, 1);

    expect(findTableIndex(layout, offset)).toBe(expectedIndex);
  });
});

describe('getOffsetShowingSpan', () => {
  it.each([
    ['visible', { start: 150, end: 250 }, 100],
    ['before the viewport', { start: 20, end: 120 }, 20],
    ['after the viewport', { start: 400, end: 500 }, 200],
    ['longer than the viewport', { start: 400, end: 900 }, 400],
  ])('scrolls the least distance to a span that is %s', (_, span, expectedOffset) => {
    expect(getOffsetShowingSpan(span, 100, 300)).toBe(expectedOffset);
  });
});
