import { ACUTE, GLIDE_MARK } from '@/lib/greek/diacritics';

import { lookUpSound, splitGraphemes, type Grapheme } from './graphemes';
import { formatSyllables, type Phone } from './syllables';

const VOWELS: Record<string, string> = {
  α: 'a',
  ε: 'e',
  η: 'i',
  ι: 'i',
  ο: 'o',
  υ: 'i',
  ω: 'o',
  αι: 'e',
  ει: 'i',
  οι: 'i',
  υι: 'i',
  ου: 'u',
};

/** The υ of these pairs is [v] before a vowel or a voiced consonant, and otherwise [f]. */
const VOWELS_BEFORE_FRICATIVE: Record<string, string> = { αυ: 'a', ευ: 'e', ηυ: 'i' };

const CONSONANTS: Record<string, string> = {
  β: 'v',
  γ: 'ɣ',
  δ: 'ð',
  ζ: 'z',
  θ: 'θ',
  κ: 'k',
  λ: 'l',
  μ: 'm',
  ν: 'n',
  ξ: 'k s',
  π: 'p',
  ρ: 'ɾ',
  σ: 's',
  τ: 't',
  φ: 'f',
  χ: 'x',
  ψ: 'p s',
  μπ: 'b',
  ντ: 'd',
  γκ: 'ɡ',
  γγ: 'ɡ',
  τσ: 't͡s',
  τζ: 'd͡z',
  ντζ: 'd͡z',
  ντσ: 'n t͡s',
  μπτ: 'm p t',
  γκτ: 'ŋ k t',
  γγρ: 'ŋ ɣ ɾ',
  γγν: 'ɣ n',
};

/** The nasal that precedes a voiced stop after a vowel. */
const PRENASALS: Record<string, string> = { μπ: 'm', ντ: 'n', ντζ: 'n', γκ: 'ŋ', γγ: 'ŋ' };

const DIGRAPHS = [VOWELS, VOWELS_BEFORE_FRICATIVE, CONSONANTS].flatMap(Object.keys);
const VOICELESS_LETTERS = ['θ', 'κ', 'ξ', 'π', 'σ', 'τ', 'φ', 'χ', 'ψ', 'τσ'];
const VOICELESS_SOUNDS = ['p', 't', 'f', 'θ', 's', 't͡s'];

const GLIDE = 'j';
const FRONT_SOUNDS = ['e', 'i', GLIDE];

const ASSIMILATIONS = [
  { sound: 'k', before: FRONT_SOUNDS, result: 'c' },
  { sound: 'ɡ', before: FRONT_SOUNDS, result: 'ɟ' },
  { sound: 'x', before: FRONT_SOUNDS, result: 'ç' },
  { sound: 'ɣ', before: FRONT_SOUNDS, result: 'ʝ' },
  { sound: 'l', before: [GLIDE], result: 'ʎ' },
  { sound: 'n', before: [GLIDE], result: 'ɲ' },
  { sound: 'n', before: ['ɡ'], result: 'ŋ' },
  { sound: 'ɣ', before: ['x', 'k'], result: 'ŋ' },
  { sound: 'm', before: ['f', 'v'], result: 'ɱ' },
  { sound: 's', before: ['v', 'ɣ', 'ð', 'm', 'n', 'ɾ', 'b', 'd', 'ɡ'], result: 'z' },
];

const PALATALS = ['c', 'ɟ', 'ç', 'ʝ', 'ʎ', 'ɲ'];

/** For each consonant, the consonants that can follow it at the start of a syllable. */
const ONSET_SUCCESSORS: Record<string, string[]> = {
  p: ['l', 'ɾ', 'n', 's', 't', 'ç'],
  t: ['ɾ', 'm', 'ç'],
  k: ['l', 'ɾ', 'n', 's', 't'],
  b: ['l', 'ɾ', 'n', 'ʝ'],
  d: ['ɾ', 'ʝ'],
  ɡ: ['l', 'ɾ'],
  f: ['l', 'ɾ', 't', 'θ', 'ç'],
  θ: ['l', 'ɾ', 'n', 'ç'],
  x: ['l', 'ɾ', 'n', 't', 'θ'],
  v: ['l', 'ɾ', 'ɣ', 'ð', 'ʝ'],
  ð: ['ɾ', 'ʝ'],
  ɣ: ['l', 'ɾ', 'n', 'ð'],
  s: ['p', 't', 'k', 'c', 'f', 'θ', 'x', 'ç', 'l'],
  z: ['v', 'ɣ', 'm', 'ʝ'],
  m: ['n', 'ɲ'],
  t͡s: ['ç'],
  d͡z: ['ʝ'],
};

function isOnsetCluster([first = '', second = '']: string[]): boolean {
  return ONSET_SUCCESSORS[first]?.includes(second) === true;
}

function getVowelSound(grapheme: Grapheme | undefined): string | undefined {
  return grapheme && (VOWELS[grapheme.letters] ?? VOWELS_BEFORE_FRICATIVE[grapheme.letters]);
}

function beginsVoiced([first, second]: Grapheme[]): boolean {
  if (first?.letters === 'σ') return second?.letters === 'μ';
  return first !== undefined && !VOICELESS_LETTERS.includes(first.letters);
}

function transcribeGrapheme(grapheme: Grapheme, index: number, word: Grapheme[]): Phone[] {
  const { letters, marks } = grapheme;
  if (marks.includes(GLIDE_MARK)) return [{ symbol: GLIDE }];

  const vowel = getVowelSound(grapheme);
  if (vowel) {
    const nucleus = { symbol: vowel, isNucleus: true, isStressed: marks.includes(ACUTE) };
    if (letters in VOWELS) return [nucleus];
    return [nucleus, { symbol: beginsVoiced(word.slice(index + 1)) ? 'v' : 'f' }];
  }

  const symbols = lookUpSound(CONSONANTS, letters).split(' ');
  const prenasal = getVowelSound(word[index - 1]) && PRENASALS[letters];
  return (prenasal ? [prenasal, ...symbols] : symbols).map((symbol) => ({ symbol }));
}

function isDistinctFromPrevious(phone: Phone, index: number, phones: Phone[]): boolean {
  return phone.isNucleus === true || phone.symbol !== phones[index - 1]?.symbol;
}

function assimilatePhone(phone: Phone, index: number, phones: Phone[]): Phone {
  const nextSymbol = phones[index + 1]?.symbol ?? '';
  const assimilation = ASSIMILATIONS.find(
    ({ sound, before }) => sound === phone.symbol && before.includes(nextSymbol),
  );
  return assimilation ? { symbol: assimilation.result } : phone;
}

/** Before a vowel, the glide merges with a palatal, or becomes the palatal that suits its neighbor. */
function realizeGlide(phone: Phone, index: number, phones: Phone[]): Phone[] {
  if (phone.symbol !== GLIDE) return [phone];
  if (!phones[index + 1]?.isNucleus) return [{ symbol: 'i̯' }];
  const previousSymbol = phones[index - 1]?.symbol ?? '';
  if (PALATALS.includes(previousSymbol)) return [];
  if (previousSymbol === 'm') return [{ symbol: 'ɲ' }];
  return [{ symbol: VOICELESS_SOUNDS.includes(previousSymbol) ? 'ç' : 'ʝ' }];
}

/** Returns the Standard Modern pronunciation of one word whose glides carry `GLIDE_MARK`. */
export function transcribeModernWord(word: string): string {
  const phones = splitGraphemes(word, DIGRAPHS)
    .flatMap(transcribeGrapheme)
    .filter(isDistinctFromPrevious)
    .map(assimilatePhone)
    .flatMap(realizeGlide);
  return formatSyllables(phones, isOnsetCluster);
}
