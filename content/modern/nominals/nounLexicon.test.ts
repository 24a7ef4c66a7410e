import { getSlotCode } from '@/lib/grammar/slotCodes';

import { readModernLexicon } from '..';

const nouns = readModernLexicon().filter(({ partOfSpeech }) => partOfSpeech === 'noun');

function listSpellings(headword, slotCode) {
  const { forms } = nouns.find((noun) => noun.headword === headword).generateParadigm();
  return forms
    .filter(({ features }) => getSlotCode(features) === slotCode)
    .flatMap(({ text, alternatives }) => [text, ...alternatives]);
}

describe('the noun lexicon', () => {
  it.each([
    ['ζημιά', 'gen.pl', ['ζημιών']],
    ['ουράνιο', 'gen.sg', ['ουρανίου']],
    ['κονδύλι', 'gen.pl', ['κονδυλίων', 'κονδυλιών']],
    ['λάτρης', 'gen.sg', ['λάτρη']],
    ['βράχος', 'nom.pl', ['βράχοι', 'βράχια']],
  ])('lists only the standard spellings of %s in %s', (headword, slotCode, expectedSpellings) => {
    expect(listSpellings(headword, slotCode)).toEqual(expectedSpellings);
  });

  it.each([
    ['κότα', 'gen.pl'],
    ['τσέλο', 'gen.pl'],
    ['λόγια', 'gen.pl'],
    ['χάλι', 'gen.sg'],
    ['παιδάκι', 'gen.sg'],
    ['θέα', 'nom.pl'],
  ])('has no form of %s in the unused cell %s', (headword, slotCode) => {
    expect(listSpellings(headword, slotCode)).toEqual([]);
  });
});
