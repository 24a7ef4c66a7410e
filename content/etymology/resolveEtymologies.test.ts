import { formatEtymology } from '@/lib/lexicon/etymology';

import { resolveEtymologies } from './resolveEtymologies';

const createEntry = (id, headword, gloss, overrides = {}) => ({
  id,
  headword,
  gloss,
  language: id.startsWith('grc') ? 'ancient' : 'modern',
  partOfSpeech: 'verb',
  etymology: '',
  location: 'verbs.tsv:2',
  ...overrides,
});

const BIND = createEntry('grc-deo', 'δέω', 'bind');
const LACK = createEntry('grc-deo-2', 'δέω', 'lack');

function resolveFirstTerm(etymology, lexicon) {
  const entry = createEntry('grc-desmos', 'δεσμός', 'bond', { etymology });
  return resolveEtymologies([...lexicon, entry]).get(entry.id).chains[0][0].terms[0];
}

describe('links', () => {
  it('links a source word to its lemma, with the gloss of that lemma', () => {
    expect(resolveFirstTerm('from δέω', [BIND])).toEqual({
      word: 'δέω',
      gloss: 'bind',
      lemmaId: 'grc-deo',
    });
  });

  it('omits the governed cases from the gloss of a linked preposition', () => {
    const preposition = createEntry('grc-meta', 'μετά', 'with (+ gen.), after (+ acc.)');

    expect(resolveFirstTerm('from μετά', [preposition]).gloss).toBe('with, after');
  });

  it('chooses a homograph by the gloss of the term', () => {
    expect(resolveFirstTerm('from δέω (lack)', [BIND, LACK]).lemmaId).toBe('grc-deo-2');
  });

  it.each([
    ['an ambiguous homograph', 'from δέω', [BIND, LACK]],
    ['a homograph with another meaning', 'from δέω (lack)', [BIND]],
    ['a word of another period', 'from medieval:δέω', [BIND]],
    ['the lemma itself', 'from δεσμός', []],
  ])('does not link %s', (_description, etymology, lexicon) => {
    expect(resolveFirstTerm(etymology, lexicon).lemmaId).toBeUndefined();
  });

  it('names a language only where it changes', () => {
    const etymology = 'learned fr:biopsie < from grc:βίος + grc:ὄψις';

    const etymologies = resolveEtymologies([
      createEntry('el-viopsia', 'βιοψία', 'biopsy', { etymology }),
    ]);

    expect(formatEtymology(etymologies.get('el-viopsia'))).toBe(
      'A learned borrowing from French biopsie, from Ancient Greek βίος + ὄψις.',
    );
  });
});

describe('descendants', () => {
  it.each(['inherited grc:δέω', 'inherited medieval:δένω < from grc:δέω'])(
    'lists a Modern word that is "%s" under its ancestor',
    (etymology) => {
      const etymologies = resolveEtymologies([
        createEntry('el-deno', 'δένω', 'tie', { etymology }),
        BIND,
      ]);

      expect(etymologies.get('grc-deo')).toEqual({
        chains: [],
        descendants: [{ lemmaId: 'el-deno', headword: 'δένω', gloss: 'tie' }],
      });
    },
  );

  it.each([
    { etymology: 'from grc:δέω + -νω' },
    { etymology: 'calque grc:δέω' },
    { etymology: 'perhaps inherited grc:δέω' },
    { etymology: 'from δέμα < from grc:δέω' },
    { etymology: 'from grc:δέω', partOfSpeech: 'noun' },
  ])('does not list a Modern word with %j', (overrides) => {
    const etymologies = resolveEtymologies([
      createEntry('el-deno', 'δένω', 'tie', overrides),
      BIND,
    ]);

    expect(etymologies.has('grc-deo')).toBe(false);
  });
});
