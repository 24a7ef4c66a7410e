import { getSlotCode } from '@/lib/grammar/slotCodes';

import { findAccentViolation } from './accentRules';
import { compareCells } from './compareCells';
import { parseEnglishWiktionary } from './englishWiktionary';
import { parseGreekWiktionary } from './greekWiktionary';

function formatReferenceForms(forms) {
  return forms.map(({ word, features }) => `${word} ${getSlotCode(features)}`);
}

describe('findAccentViolation', () => {
  it.each(['φως', 'πιες', 'πού', 'σκιά', 'άνθρωπος', 'έπιασα', 'χάιδεψα', 'προϊόν'])(
    'accepts %s',
    (word) => {
      expect(findAccentViolation(word)).toBeNull();
    },
  );

  it.each([
    ['δώ', 'accented monosyllable'],
    ['γραφω', 'polysyllable without an accent'],
    ['γράφόμαστε', 'more than one accent'],
    ['όνοματος', 'accent before the antepenult'],
    ['τάϊσα', 'superfluous diaeresis'],
  ])('rejects %s', (word, expectedViolation) => {
    expect(findAccentViolation(word)).toBe(expectedViolation);
  });
});

describe('compareCells', () => {
  const cells = [
    {
      features: { case: 'genitive', number: 'singular' },
      spellings: [{ text: 'πόλης' }, { text: 'πόλεως' }],
    },
    { features: { case: 'genitive', number: 'plural' }, spellings: [] },
  ];

  it.each([
    ['gen.sg', 'πόλης', 'primary'],
    ['gen.sg', 'πόλεως', 'alternative'],
    ['gen.sg', 'πολής', 'mismatch'],
    ['nom.pl', 'πόλεις', 'mismatch'],
    ['gen.pl', 'πόλεων', 'unused'],
  ])('classifies the reference cell %s %s as %s', (slotCode, word, expectedOutcome) => {
    const table = new Map([[slotCode, [word]]]);

    expect(compareCells('πόλη', cells, table)).toMatchObject([{ outcome: expectedOutcome }]);
  });

  it('compares the one form of an indeclinable word with every cell', () => {
    const indeclinableCells = [{ features: {}, spellings: [{ text: 'στυλό' }] }];
    const table = new Map([
      ['nom.sg', ['στυλό']],
      ['nom.pl', ['στυλά']],
    ]);

    expect(compareCells('στυλό', indeclinableCells, table)).toMatchObject([
      { outcome: 'primary' },
      { outcome: 'mismatch' },
    ]);
  });
});

describe('parseEnglishWiktionary', () => {
  const tags = ['active', 'dependent', 'first-person', 'plural'];

  it('reads whole words from a cell and skips bare suffixes', () => {
    const entry = {
      word: 'λύνω',
      pos: 'verb',
      forms: [{ form: '[λύσουμε, (‑ομε)]', tags, source: 'conjugation' }],
    };

    expect(formatReferenceForms(parseEnglishWiktionary(JSON.stringify(entry)))).toEqual([
      'λύσουμε aor.subj.act.1.pl',
    ]);
  });

  it('skips a form that is not from a table', () => {
    const entry = { word: 'λύνω', pos: 'verb', forms: [{ form: 'λύσουμε', tags }] };

    expect(parseEnglishWiktionary(JSON.stringify(entry))).toEqual([]);
  });
});

describe('parseGreekWiktionary', () => {
  const header =
    'form,lemma,pos,gender,ptosi,number,person,tense,aspect,mood,verbform,voice,degree';

  it.each([
    ['μπλόμων,μπλόμος,NOUN,Masc,Gen,Plur,,,,,,,', 'μπλόμων gen.pl'],
    ['μπλόψτε,μπλόφω,VERB,,,Sing,2,,Perf,Imp,Fin,Act,', 'μπλόψτε aor.imp.act.2.pl'],
    [
      'μπλοφόμενος,μπλόφω,VERB,Masc,Nom,Sing,,,Perf,,Part,Pass,',
      'μπλοφόμενος pres.ptcp.pass.nom.sg.m',
    ],
  ])('assigns the row %s to its slot', (row, expectedForm) => {
    expect(formatReferenceForms(parseGreekWiktionary(`${header}\n${row}`))).toEqual([expectedForm]);
  });
});
