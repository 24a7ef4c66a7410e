import { generateVerbParadigm } from './paradigm';
import { deriveRegularParts } from './regularVerbs';
import { createSlotShareGetter } from './weights';

const getSlotShare = createSlotShareGetter(
  new Map([
    ['pres.inf.act', 0.2],
    ['aor.inf.act', 0.1],
  ]),
);

function createLemma(tokenCounts, isImpersonal = false) {
  return {
    headword: 'παιδεύω',
    verbs: [{ preverbs: [], parts: deriveRegularParts('παιδεύω') }],
    systems: Object.entries(tokenCounts).map(([code, tokenCount]) => ({ code, tokenCount })),
    rareGroups: [],
    rareSystems: [],
    isImpersonal,
  };
}

describe('generateVerbParadigm', () => {
  it('lists the principal parts of the systems in use', () => {
    const lemma = createLemma({ 'pres.act': 0, 'fut.mid': 0, 'aor.act': 0, 'aor.mid': 0 });

    expect(generateVerbParadigm(lemma, getSlotShare, 1).principalParts).toEqual([
      'παιδεύω',
      'παιδεύσομαι',
      'ἐπαίδευσα',
    ]);
  });

  it('makes the most frequent forms and the principal parts common', () => {
    const { forms } = generateVerbParadigm(
      createLemma({ 'pres.act': 1, 'aor.act': 50 }),
      getSlotShare,
      1,
    );

    expect(forms.filter((form) => form.isCommon)).toMatchObject([
      { text: 'παιδεῦσαι' },
      { text: 'ἐπαίδευσα' },
    ]);
  });

  it.each([
    [{ rareSystems: ['aor.act'] }, ['παιδεύειν']],
    [{ rareGroups: ['firstPerson'] }, ['παιδεῦσαι']],
  ])('excludes a principal part from the common forms with %j', (rareSlots, expected) => {
    const lemma = { ...createLemma({ 'pres.act': 1, 'aor.act': 50 }), ...rareSlots };

    const { forms } = generateVerbParadigm(lemma, getSlotShare, 1);

    expect(forms.filter((form) => form.isCommon).map((form) => form.text)).toEqual(expected);
  });

  it('lists the principal part of a rare system', () => {
    const lemma = { ...createLemma({ 'pres.act': 0, 'aor.act': 0 }), rareSystems: ['aor.act'] };

    expect(generateVerbParadigm(lemma, getSlotShare, 1).principalParts).toContain('ἐπαίδευσα');
  });

  it('rejects a rare system that is not in use', () => {
    const lemma = { ...createLemma({ 'pres.act': 0 }), rareSystems: ['aor.act'] };

    expect(() => generateVerbParadigm(lemma, getSlotShare, 1)).toThrow(
      'system "aor.act" is in rareSlots but not in systems',
    );
  });

  it('cites an impersonal verb by its third person', () => {
    const { forms } = generateVerbParadigm(createLemma({ 'pres.act': 1 }, true), getSlotShare, 1);

    expect(forms.filter((form) => form.isCitation)).toMatchObject([{ text: 'παιδεύει' }]);
  });

  it('rejects a system without a principal part', () => {
    expect(() => generateVerbParadigm(createLemma({ 'aor2.act': 0 }), getSlotShare, 1)).toThrow(
      'system "aor2.act" has no principal part',
    );
  });
});
