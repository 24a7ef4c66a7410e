import { accentFiniteForm, accentInfinitive, accentIrregularForm, prefixStem } from './accent';

describe('accentFiniteForm', () => {
  it.each([
    [true, 'ἀπεῖργ-ε'],
    [false, 'ἄπειργ-ε'],
  ])('stops at the stem of a compound when isAugmented is %s', (isAugmented, expected) => {
    expect(accentFiniteForm(prefixStem(['ἀπο'], 'εἰργ', isAugmented), 'ε', false)).toBe(expected);
  });

  it.each([
    [['ἀπο'], 'ἀπόδ-ος'],
    [['συν', 'ἐκ'], 'συνέκδ-ος'],
  ])('stops at the last syllable of the preverbs %j', (preverbs, expected) => {
    expect(accentFiniteForm(prefixStem(preverbs, 'δ', false), 'ος', false)).toBe(expected);
  });

  it.each([
    ['κατα', 'θ', 'κατάθ-ου'],
    ['ἐν', 'θ', 'ἐνθ-οῦ'],
    ['κατα', 'λαβ', 'καταλαβ-οῦ'],
  ])(
    'lets -οῦ recede only from a monosyllable to a disyllable: %s-%s',
    (preverb, stem, expected) => {
      expect(accentFiniteForm(prefixStem([preverb], stem, false), 'οῦ', false)).toBe(expected);
    },
  );

  it('counts the -αι of the optative as long', () => {
    expect(accentFiniteForm(prefixStem([], 'παιδευσ', false), 'αι', true)).toBe('παιδεύσ-αι');
  });
});

describe('accentInfinitive', () => {
  it.each([
    ['αι', true, 'παιδεῦσ-αι'],
    ['ασθαι', false, 'παιδεύσ-ασθαι'],
  ])('accents -%s when isPenultAccented is %s', (ending, isPenultAccented, expected) => {
    expect(accentInfinitive(prefixStem([], 'παιδευσ', false), ending, isPenultAccented)).toBe(
      expected,
    );
  });
});

describe('accentIrregularForm', () => {
  it.each([
    [[], 'οἶδ-α'],
    [['συν'], 'σύνοιδ-α'],
  ])('makes an unaccented form recessive after %j', (preverbs, expected) => {
    expect(accentIrregularForm(preverbs, 'οἰδ-α', false)).toBe(expected);
  });

  it.each([
    [[], 'λαβ-έ'],
    [['ἀπο'], 'ἀπόλαβ-ε'],
  ])('keeps an oxytone only without preverbs: %j', (preverbs, expected) => {
    expect(accentIrregularForm(preverbs, 'λαβ-έ', false)).toBe(expected);
  });

  it('keeps any other written accent in a compound', () => {
    expect(accentIrregularForm(['παρα'], 'ἔσ-ται', false)).toBe('παρέσ-ται');
  });
});
