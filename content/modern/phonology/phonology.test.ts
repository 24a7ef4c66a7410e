import { attachEnding } from './attachEnding';
import { applyMonosyllableRule, getStressPosition, removeAccent, setStress } from './stress';
import { countSyllables } from './syllables';
import { markGlides } from './synizesis';

describe('countSyllables', () => {
  it.each([
    ['φως', 1],
    ['θάλασσα', 3],
    ['σχέδια', 3],
    ['ποίημα', 3],
  ])('counts the vowels of %s', (word, expectedCount) => {
    expect(countSyllables(word)).toBe(expectedCount);
  });

  it.each([
    ['είμαι', 2],
    ['ουρανοί', 3],
    ['παύει', 2],
  ])('counts each digraph of %s once', (word, expectedCount) => {
    expect(countSyllables(word)).toBe(expectedCount);
  });

  it.each([
    ['τσάι', 2],
    ['προϊόν', 3],
    ['ταΐζω', 3],
  ])('splits the vowels of %s at an accent or a diaeresis', (word, expectedCount) => {
    expect(countSyllables(word)).toBe(expectedCount);
  });
});

describe('markGlides', () => {
  it.each([
    ['παιδιά', 'δι', 2],
    ['αλήθεια', 'θει', 3],
    ['ποιος', 'ποι', 1],
    ['γάιδαρος', 'άι', 3],
  ])('removes a syllable from %s', (word, glideSpelling, expectedCount) => {
    expect(countSyllables(markGlides(word, [glideSpelling]))).toBe(expectedCount);
  });

  it('leaves the same letters unmarked before a consonant', () => {
    expect(markGlides('διαδικασία', ['δι'])).toBe('δι\u032Fαδικασία');
  });
});

describe('stress', () => {
  it.each([
    ['ουρανός', 1],
    ['δρόμος', 2],
    ['άνθρωπος', 3],
    ['φως', null],
  ])('finds the stress position of %s', (word, expectedPosition) => {
    expect(getStressPosition(word)).toBe(expectedPosition);
  });

  it.each([
    ['άνθρωπου', 2, 'ανθρώπου'],
    ['θάλασσων', 1, 'θαλασσών'],
    ['δουλέψα', 3, 'δούλεψα'],
    ['γραψε', 3, 'γράψε'],
  ])('moves the stress of %s to position %i', (word, position, expectedWord) => {
    expect(setStress(word, position)).toBe(expectedWord);
  });

  it('drops a diaeresis that the accent makes redundant', () => {
    expect(setStress('ταΐσα', 3)).toBe('τάισα');
  });

  it('adds a diaeresis where the accent separated two vowels', () => {
    expect(removeAccent('γάιδαρου')).toBe('γαϊδαρου');
  });

  it('rejects a word without a vowel', () => {
    expect(() => setStress('στ', 1)).toThrow('word "στ" has no syllable');
  });
});

describe('applyMonosyllableRule', () => {
  it.each([
    ['δώ', 'δω'],
    ['πούν', 'πουν'],
    ['πι\u032Fές', 'πι\u032Fες'],
  ])('removes the accent of %s', (word, expectedWord) => {
    expect(applyMonosyllableRule(word)).toBe(expectedWord);
  });

  it('keeps the accent of a word of two syllables', () => {
    expect(applyMonosyllableRule('σκιά')).toBe('σκιά');
  });
});

describe('attachEnding', () => {
  it('keeps the stress of the stem', () => {
    expect(attachEnding('όμορφ', 'ου').text).toBe('όμορφου');
  });

  it('stresses the ending after an unaccented stem', () => {
    expect(attachEnding('ουραν', 'ου').text).toBe('ουρανού');
  });

  it('gives the stress to an accented ending', () => {
    expect(attachEnding('γράφ', 'όμαστε').text).toBe('γραφόμαστε');
  });

  it('keeps the stress within the last three syllables', () => {
    expect(attachEnding('όνομ', 'ατος').text).toBe('ονόματος');
  });

  it('reports the ending index in the text without glide marks', () => {
    expect(attachEnding('γυ\u032Fαλ', 'ι\u032Fού')).toEqual({ text: 'γυαλιού', endingIndex: 4 });
  });
});
