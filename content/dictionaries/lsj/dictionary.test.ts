import { createLsjDictionary } from './dictionary';

// All words and entries are invented. Only the markup follows LSJ.
const CITATION = '<bibl><author>Anon.</author> <title>Fr.</title> 1.2</bibl>';

const formatGreek = (text) => `<foreign lang="grc">${text}</foreign>`;
const formatSense = (content, number = '', level = 1) =>
  `<sense n="${number}" level="${level}">${content}</sense>`;
const formatEntry = (headword, ...parts) =>
  `<div2><head>${headword}</head>${parts.join('')}</div2>`;
const formatOutline = (senses) => senses.map(({ level, text }) => `${level} ${text}`);

const createLemma = (overrides) => ({
  headword: 'βλέμω',
  alternativeHeadwords: [],
  partOfSpeech: 'verb',
  gender: null,
  gloss: 'stack',
  ...overrides,
});

const findOutline = (entries, lemma) =>
  formatOutline(
    createLsjDictionary([Buffer.from(entries.join('\n'))]).findSenses(createLemma(lemma)),
  );

describe('the text of a sense', () => {
  it.each([
    ['omits citations', `<i>stack, heap,</i> ${CITATION}, etc.`, 'stack, heap'],
    ['omits parentheses', '<i>stack</i> (cf. <i>pile</i>), <i>heap</i>', 'stack, heap'],
    [
      'keeps the roman words of a phrase',
      `<i>stack</i> a thing <i>up,</i> ${CITATION}`,
      'stack a thing up',
    ],
    [
      'keeps Greek that completes the English',
      `<i>stack for a</i> ${formatGreek('βλέμος,')} ${CITATION}`,
      'stack for a βλέμος',
    ],
    [
      'spells out abbreviations',
      '<i>stack,</i> esp. <i>stack wood</i>',
      'stack, especially stack wood',
    ],
    [
      'spells out labels',
      'metaph., of Persons, c. dat., <i>stack</i>',
      '(figuratively, of persons, with dative) stack',
    ],
    [
      'reads a trailing construction',
      `<i>stack,</i> c. gen., ${CITATION}`,
      '(with genitive) stack',
    ],
    ['cuts off a dangling remark', `<i>stack</i> once in ${CITATION}`, 'stack'],
    [
      'joins clauses without repetition',
      `<i>stack,</i> ${CITATION}; <i>stack, hoard</i>`,
      'stack; hoard',
    ],
    [
      'omits the translation of an example',
      `<i>stack,</i> ${CITATION}; ${formatGreek('λίθους β. πολλούς')} <i>built a wall,</i> ${CITATION}`,
      'stack',
    ],
    [
      'omits the rendering of an object',
      `<i>stack,</i> ${CITATION}; ${formatGreek('τινι')} <i>on</i> a thing`,
      'stack',
    ],
    [
      'keeps a Greek word within italics',
      `<i>to be a ${formatGreek('βλέμος')} II, stack</i>`,
      'to be a βλέμος, stack',
    ],
    [
      'omits a phrase that needs several Greek words',
      '<i>stack, act as a βλεμὸς γλέμων</i>',
      'stack',
    ],
    ['keeps a number within italics', '<i>stack 2,000 logs</i>', 'stack 2,000 logs'],
    ['keeps a number between italics', '<i>stack</i> 40 <i>logs</i>', 'stack 40 logs'],
    ['omits a prepositional phrase', `<i>stack,</i> ${CITATION}; <i>from</i> a cart`, 'stack'],
    ['omits a finite clause', `<i>stack,</i> ${CITATION}; <i>they are piled high</i>`, 'stack'],
    ['omits a question', `<i>stack,</i> ${CITATION}; <i>why pile it?</i>`, 'stack'],
    ['omits a discussion', `<i>stack,</i> ${CITATION}; <i>heaping</i> was customary`, 'stack'],
    [
      'does not repeat a label',
      `c. dat., <i>stack,</i> ${CITATION}; c. dat., <i>heap</i>`,
      '(with dative) stack; heap',
    ],
    ['omits cognates', `<i>stack,</i> ${CITATION}; cf. Skt. <i>blamati</i>`, 'stack'],
    [
      'keeps a set phrase with its Greek',
      `${formatGreek('ἐν βλέμῳ')} <i>in a stack,</i> ${CITATION}`,
      'ἐν βλέμῳ: in a stack',
    ],
  ])('%s', (_behavior, content, expectedText) => {
    expect(findOutline([formatEntry('βλέμω', formatSense(content))])).toEqual([
      `1 ${expectedText}`,
    ]);
  });
});

describe('a sense that is not a plain translation', () => {
  const NOUN = { headword: 'βλέμος', partOfSpeech: 'noun', gender: 'm' };
  const BASE_ENTRY = formatEntry(
    'γλέμη',
    formatSense('<i>rick</i>'),
    formatSense('<i>porter</i>', 'II', 2),
  );

  it.each([
    ['an introductory noun phrase', 'a kind of <i>stack</i>', 'stack', '1 a kind of stack'],
    ['a description', `a wood-measure, ${CITATION}`, 'stack', '1 a wood-measure'],
    ['a synonym', `= γλέμη, ${CITATION}`, 'stack', '1 rick'],
    ['a later sense of a synonym', `= γλέμη II, ${CITATION}`, 'porter', '1 porter'],
    ['a derivation', `Dim. of γλέμη, ${CITATION}`, 'small rick', '1 diminutive of γλέμη “rick”'],
  ])('opens the outline with %s', (_kind, opening, gloss, expectedSense) => {
    const entry = formatEntry(
      'βλέμος',
      ', <gen>ὁ</gen>, ',
      formatSense(opening),
      formatSense('<i>a beetle</i>', 'II', 2),
    );

    expect(findOutline([entry, BASE_ENTRY], { ...NOUN, gloss })).toEqual([
      expectedSense,
      '1 a beetle',
    ]);
  });

  it.each([
    ['harbor', ['1 heap', '2 to harbour']],
    ['heap', ['1 heap']],
  ])('adds the italics of a remark only if they equal the gloss: %s', (gloss, expectedOutline) => {
    const entry = formatEntry(
      'βλέμω',
      formatSense('<i>heap,</i> among sailors, <i>to harbour</i>'),
    );

    expect(findOutline([entry], { gloss })).toEqual(expectedOutline);
  });
});

const VERB_ENTRY = formatEntry(
  'βλέμω',
  formatSense('<i>stack</i>'),
  formatSense('<i>hoard</i>', '2', 3),
  formatSense('Med.,', 'II', 2),
  formatSense('<i>crouch</i>', '1', 3),
  formatSense('<i>hide</i>', '2', 3),
);

describe('the outline', () => {
  it('promotes the first subsense of a heading without a translation', () => {
    expect(findOutline([VERB_ENTRY])).toEqual([
      '1 stack',
      '2 hoard',
      '1 (middle) crouch',
      '2 hide',
    ]);
  });

  it('makes a subsense of another voice within a section', () => {
    const entry = formatEntry(
      'βλέμω',
      formatSense(`<i>stack,</i> ${CITATION}:—Pass., ${CITATION}; <i>pile up</i>`),
    );

    expect(findOutline([entry])).toEqual(['1 stack', '2 (passive) pile up']);
  });

  it('does not nest one lettered section within another', () => {
    const entry = formatEntry(
      'βλέμω',
      formatSense('Med., <i>stack</i>', 'E'),
      formatSense('<i>heap</i>', 'F', 2),
    );

    expect(findOutline([entry])).toEqual(['1 (middle) stack', '1 heap']);
  });

  it('gives main senses the case of their lettered heading', () => {
    const entry = formatEntry(
      'βλέμω',
      formatSense('WITH DAT.', 'B'),
      formatSense('<i>stack on</i>', 'I', 2),
    );

    expect(findOutline([entry])).toEqual(['1 (with dative) stack on']);
  });
});

describe('the choice of entry', () => {
  it('prefers the homograph that matches the gloss', () => {
    const entries = [VERB_ENTRY, formatEntry('βλέμω', formatSense('<i>whistle</i>'))];

    expect(findOutline(entries, { gloss: 'whistle' })).toEqual(['1 whistle']);
  });

  it('prefers the homograph that matches the gender', () => {
    const entries = [
      formatEntry('βλέμος', ', <gen>ὁ</gen>, ', formatSense('<i>porter</i>')),
      formatEntry('βλέμος', ', <gen>τό</gen>, ', formatSense('<i>heap</i>')),
    ];

    expect(findOutline(entries, { headword: 'βλέμος', partOfSpeech: 'noun', gender: 'n' })).toEqual(
      ['1 heap'],
    );
  });

  it('finds an Attic headword under its common spelling', () => {
    const entry = formatEntry('βλάσσω', formatSense('<i>heap</i>'));

    expect(findOutline([entry], { headword: 'βλάττω' })).toEqual(['1 heap']);
  });

  it.each([', v. βλάσσω.', formatSense('= foreg.')])(
    'follows the cross-reference %s',
    (reference) => {
      const entries = [
        formatEntry('βλάσσω', formatSense('<i>stack</i>')),
        formatEntry('βλέμω', reference),
      ];

      expect(findOutline(entries)).toEqual(['1 stack']);
    },
  );

  it('gives a middle headword only the middle senses of the active entry', () => {
    expect(
      findOutline([VERB_ENTRY], {
        headword: 'βλέμομαι',
        alternativeHeadwords: ['βλέμω'],
        gloss: 'squat',
      }),
    ).toEqual(['1 (middle) crouch', '2 hide']);
  });

  it('finds an adverb in the entry of its adjective', () => {
    const entry = formatEntry(
      'βλεμός',
      formatSense(`<i>neat,</i> ${CITATION}. Adv. ${formatGreek('-μῶς')} <i>neatly</i>`),
    );

    expect(
      findOutline([entry], { headword: 'βλεμῶς', partOfSpeech: 'other', gloss: 'neatly' }),
    ).toEqual(['1 neatly']);
  });

  it.each([
    ['neat', ['1 neat']],
    ['sour', []],
  ])(
    'accepts a headword with another accent only if it matches the gloss: %s',
    (gloss, expectedOutline) => {
      const entry = formatEntry('βλεμός', formatSense('<i>neat</i>'));

      expect(
        findOutline([entry], { headword: 'βλέμος', partOfSpeech: 'adjective', gloss }),
      ).toEqual(expectedOutline);
    },
  );

  it('returns the referenced sections in the given order', () => {
    const reference = { headword: 'βλέμω', homograph: 1, sectionPaths: ['II.*', '0'] };

    const senses = createLsjDictionary([Buffer.from(VERB_ENTRY)]).getSenses(
      reference,
      createLemma(),
    );

    expect(formatOutline(senses)).toEqual(['1 (middle) crouch', '2 hide', '1 stack']);
  });
});
