import { formatEtymology, getEtymologySegments } from './etymology';

const createEtymology = (...chains) => ({ chains, descendants: [] });

describe('formatEtymology', () => {
  it.each([
    ['From λέγω “say”.', [{ relation: 'from', terms: [{ word: 'λέγω', gloss: 'say' }] }]],
    ['From ἀπό + βάλλω.', [{ relation: 'from', terms: [{ word: 'ἀπό' }, { word: 'βάλλω' }] }]],
    ['Of uncertain origin.', [{ relation: 'uncertain', terms: [] }]],
    [
      'Perhaps borrowed from Persian.',
      [{ qualifier: 'perhaps', relation: 'borrowed', terms: [{ languageName: 'Persian' }] }],
    ],
    [
      'Borrowed from Italian carta, from Latin charta.',
      [
        { relation: 'borrowed', terms: [{ languageName: 'Italian', word: 'carta' }] },
        { relation: 'from', terms: [{ languageName: 'Latin', word: 'charta' }] },
      ],
    ],
  ])('renders a chain as "%s"', (expectedText, chain) => {
    expect(formatEtymology(createEtymology(chain))).toBe(expectedText);
  });

  it('starts a new sentence for each chain', () => {
    const etymology = createEtymology(
      [{ relation: 'uncertain', terms: [] }],
      [{ relation: 'related', terms: [{ word: 'ἕρκος' }] }],
    );

    expect(formatEtymology(etymology)).toBe('Of uncertain origin. Related to ἕρκος.');
  });

  it.each([null, createEtymology()])('returns no text for %j', (etymology) => {
    expect(formatEtymology(etymology)).toBe('');
  });
});

describe('getEtymologySegments', () => {
  it('separates links and cited words from the English text', () => {
    const terms = [{ word: 'τιμή', gloss: 'honor', lemmaId: 'grc-time' }, { word: '-άω' }];

    expect(getEtymologySegments(createEtymology([{ relation: 'from', terms }]))).toEqual([
      { kind: 'text', text: 'From ' },
      { kind: 'link', text: 'τιμή', lemmaId: 'grc-time' },
      { kind: 'text', text: ' “honor” + ' },
      { kind: 'word', text: '-άω' },
      { kind: 'text', text: '.' },
    ]);
  });
});
