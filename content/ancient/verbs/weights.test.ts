import { createSlotShareGetter, estimateWeights } from './weights';

const INFINITIVE = { features: { tense: 'aorist', mood: 'infinitive' } };
const PARTICIPLE = { features: { tense: 'aorist', mood: 'participle' } };
const getSlotShare = createSlotShareGetter(
  new Map([
    ['aor.inf', 0.375],
    ['aor.ptcp', 0.125],
  ]),
);

describe('estimateWeights', () => {
  it('divides the tokens of a system by the slot shares, and adds the prior', () => {
    const weights = estimateWeights(
      [{ tokenCount: 100, forms: [INFINITIVE, PARTICIPLE] }],
      getSlotShare,
      [],
    );

    expect(weights).toEqual([78.75, 26.25]);
  });

  it('gives a second aorist the share of the first', () => {
    const form = { features: { ...INFINITIVE.features, variant: 'secondAorist' } };

    expect(estimateWeights([{ tokenCount: 0, forms: [form] }], getSlotShare, [])).toEqual([3.75]);
  });

  it.each([
    ['indicative', { mood: 'indicative' }, 'ind'],
    ['imperative', { mood: 'imperative' }, 'imp'],
    ['participle', { mood: 'participle' }, 'ptcp'],
    ['firstPerson', { person: 'first' }, '1'],
    ['secondPerson', { person: 'second' }, '2'],
  ])('gives a form in the rare group %s almost no weight', (group, features, slotCode) => {
    const form = { features };
    const weights = estimateWeights(
      [{ tokenCount: 0, forms: [form] }],
      createSlotShareGetter(new Map([[slotCode, 0.5]])),
      [group],
    );

    expect(weights[0]).toBeCloseTo(0.00001, 6);
  });
});
