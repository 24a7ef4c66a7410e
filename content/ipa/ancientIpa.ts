import { ACUTE, CIRCUMFLEX, IOTA_SUBSCRIPT, MACRON, ROUGH_BREATHING } from '@/lib/greek/diacritics';

import { lookUpSound, splitGraphemes, type Grapheme } from './graphemes';
import { formatSyllables, type Phone } from './syllables';

export const LENGTH_MARK = 'ː';
export const PITCH_MARKS = { high: '\u0301', rising: '\u030C', falling: '\u0302' };

interface Vowel {
  quality: string;
  isLong?: boolean;
  offglide?: string;
}

const VOWELS: Record<string, Vowel> = {
  α: { quality: 'a' },
  ε: { quality: 'e' },
  η: { quality: 'ɛ', isLong: true },
  ι: { quality: 'i' },
  ο: { quality: 'o' },
  υ: { quality: 'y' },
  ω: { quality: 'ɔ', isLong: true },
  ει: { quality: 'e', isLong: true },
  ου: { quality: 'u', isLong: true },
  υι: { quality: 'y', isLong: true },
  αι: { quality: 'a', offglide: 'i̯' },
  οι: { quality: 'o', offglide: 'i̯' },
  αυ: { quality: 'a', offglide: 'u̯' },
  ευ: { quality: 'e', offglide: 'u̯' },
  ηυ: { quality: 'ɛ', isLong: true, offglide: 'u̯' },
};

const CONSONANTS: Record<string, string> = {
  β: 'b',
  γ: 'ɡ',
  δ: 'd',
  ζ: 'z d',
  θ: 'tʰ',
  κ: 'k',
  λ: 'l',
  μ: 'm',
  ν: 'n',
  ξ: 'k s',
  π: 'p',
  ρ: 'r',
  σ: 's',
  τ: 't',
  φ: 'pʰ',
  χ: 'kʰ',
  ψ: 'p s',
};

const ASSIMILATIONS = [
  { letter: 'γ', before: ['γ', 'κ', 'χ', 'ξ', 'μ'], sound: 'ŋ' },
  { letter: 'σ', before: ['β', 'γ', 'δ', 'μ'], sound: 'z' },
  { letter: 'κ', before: ['β', 'γ', 'δ'], sound: 'ɡ' },
];

const VOICELESS_RHO = 'r̥';
const STOPS = ['p', 't', 'k', 'pʰ', 'tʰ', 'kʰ', 'b', 'd', 'ɡ'];
const SONORANTS = ['l', 'r', 'm', 'n'];

function isOnsetCluster([first = '', second = '', ...rest]: string[]): boolean {
  return STOPS.includes(first) && SONORANTS.includes(second) && rest.length === 0;
}

function getPitchMark(marks: string, hasTwoMorae: boolean): string {
  if (marks.includes(CIRCUMFLEX)) return PITCH_MARKS.falling;
  if (!marks.includes(ACUTE)) return '';
  return hasTwoMorae ? PITCH_MARKS.rising : PITCH_MARKS.high;
}

function transcribeVowel(vowel: Vowel, marks: string): Phone[] {
  const isMarkedLong = [MACRON, CIRCUMFLEX, IOTA_SUBSCRIPT].some((mark) => marks.includes(mark));
  const length = vowel.isLong || (isMarkedLong && !vowel.offglide) ? LENGTH_MARK : '';
  const offglide = marks.includes(IOTA_SUBSCRIPT) ? 'i̯' : (vowel.offglide ?? '');
  const pitch = getPitchMark(marks, length !== '' || offglide !== '');
  const nucleus = { symbol: vowel.quality + pitch + length + offglide, isNucleus: true };
  return marks.includes(ROUGH_BREATHING) ? [{ symbol: 'h' }, nucleus] : [nucleus];
}

function transcribeGrapheme(
  { letters, marks }: Grapheme,
  index: number,
  word: Grapheme[],
): Phone[] {
  const vowel = VOWELS[letters];
  if (vowel) return transcribeVowel(vowel, marks);

  const nextLetter = word[index + 1]?.letters ?? '';
  const isDoubled = nextLetter === letters || word[index - 1]?.letters === letters;
  if (letters === 'ρ' && (isDoubled || marks.includes(ROUGH_BREATHING))) {
    return [{ symbol: VOICELESS_RHO }];
  }
  const assimilation = ASSIMILATIONS.find(
    ({ letter, before }) => letter === letters && before.includes(nextLetter),
  );
  const sound = assimilation?.sound ?? lookUpSound(CONSONANTS, letters);
  return sound.split(' ').map((symbol) => ({ symbol }));
}

/** Returns the Classical Attic pronunciation of one word whose long α, ι and υ carry a macron. */
export function transcribeAncientWord(word: string): string {
  const phones = splitGraphemes(word, Object.keys(VOWELS)).flatMap(transcribeGrapheme);
  return formatSyllables(phones, isOnsetCluster);
}
