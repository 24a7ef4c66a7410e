import { parseGameCells } from './gameReference';
import { parseTextbookCells } from './textbookReference';
import { parseUnimorphCells } from './unimorphReference';

describe('parseTextbookCells', () => {
  it('reads a present middle as mediopassive', () => {
    expect(parseTextbookCells('- { lemma: θύω, PMI.2S: θύει/θύῃ }')).toEqual([
      {
        headword: 'θύω',
        features: {
          tense: 'present',
          voice: 'mediopassive',
          mood: 'indicative',
          person: 'second',
          number: 'singular',
        },
        spellings: ['θύει', 'θύῃ'],
      },
    ]);
  });

  it.each([
    ['- { lemma: θύω, APN: τυθῆναι }', { tense: 'aorist', voice: 'passive', mood: 'infinitive' }],
    ['- { lemma: ῥόδον, APN: ῥόδα, GSN: ῥόδου }', { case: 'accusative', number: 'plural' }],
  ])('reads the key APN in %s by its part of speech', (yamlText, expected) => {
    expect(parseTextbookCells(yamlText)[0].features).toEqual(expected);
  });
});

describe('parseGameCells', () => {
  it('skips the dual', () => {
    const cells = [
      { key: 'nom.du', forms: ['ῥόδω'] },
      { key: 'nom.pl', forms: ['ῥόδᾰ'] },
    ];

    expect(parseGameCells(JSON.stringify({ lemmas: [{ lemma: 'ῥόδον', cells }] }))).toEqual([
      {
        headword: 'ῥόδον',
        features: { case: 'nominative', number: 'plural' },
        spellings: ['ῥόδα'],
      },
    ]);
  });
});

describe('parseUnimorphCells', () => {
  it('joins the lines of one cell', () => {
    const cells = parseUnimorphCells('κόμμα\tκόμμασι\tN;DAT;PL\nκόμμα\tκόμμασιν\tN;DAT;PL\n');

    expect(cells).toMatchObject([{ spellings: ['κόμμασι', 'κόμμασιν'] }]);
  });

  it('reads an adjective without a gender as masculine', () => {
    expect(parseUnimorphCells('ἄρροδος\tἀρρόδου\tADJ;GEN;SG')[0].features.gender).toBe('m');
  });
});
