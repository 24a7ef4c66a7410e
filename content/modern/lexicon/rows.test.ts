import { convertCellsToForms, selectCells } from '../cells';
import { generateNounCells } from './inflectRows';
import { NOUN_ROW, VERB_ROW } from './rows';

function parseNounRow(columns) {
  return NOUN_ROW.parse({
    id: 'el-adelfos',
    headword: 'αδελφός',
    frequency: '1',
    gender: 'm',
    inflectionClass: 'ος-οι',
    stress: '',
    variants: '',
    synizesis: '',
    overrides: '',
    unusedCells: '',
    commonCells: '',
    rareCells: '',
    gloss: 'brother',
    usage: '',
    etymology: '',
    ...columns,
  });
}

function generateForms(columns, selector) {
  return convertCellsToForms(selectCells(generateNounCells(parseNounRow(columns)), selector));
}

describe('a noun row', () => {
  it('declines a variant headword into alternatives', () => {
    const forms = generateForms({ variants: 'αδερφός' }, { case: 'genitive', number: 'plural' });

    expect(forms).toMatchObject([{ text: 'αδελφών', alternatives: ['αδερφών'] }]);
  });

  it('replaces the cell that an override selects', () => {
    const forms = generateForms(
      { overrides: 'nominative.plural=αδέλφ-ια' },
      { case: 'nominative' },
    );

    expect(forms).toMatchObject([{ text: 'αδελφός' }, { text: 'αδέλφια', endingIndex: 5 }]);
  });

  it('has no form in a cell that is not in use', () => {
    const forms = generateForms({ unusedCells: 'plural' }, { case: 'genitive' });

    expect(forms).toMatchObject([{ text: 'αδελφού' }]);
  });

  it('rejects a selector that matches no cell', () => {
    expect(() => generateForms({ unusedCells: 'dative' }, {})).toThrow(
      'selector "dative" matches no cell',
    );
  });

  it.each([
    [{ gender: 'x' }, 'expected one of m, f, n'],
    [{ inflectionClass: 'ος' }, 'expected one of ος-οι'],
    [{ unusedCells: 'dual' }, 'unknown feature value'],
    [{ variants: 'adelfos' }, 'expected lower-case monotonic Greek letters'],
  ])('rejects %j', (columns, expectedMessage) => {
    expect(() => parseNounRow(columns)).toThrow(expectedMessage);
  });
});

describe('a verb row', () => {
  it.each([
    ['present', 'γράφω', 'expected one of ω'],
    ['augment', 'ανα', 'expected an augment'],
    ['passivePercent', '120', 'expected an integer from 0 to 99'],
  ])('rejects the %s "%s"', (columnName, text, expectedMessage) => {
    expect(() => VERB_ROW.shape[columnName].parse(text)).toThrow(expectedMessage);
  });
});
