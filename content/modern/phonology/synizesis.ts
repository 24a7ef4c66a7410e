import { GLIDE_MARK } from '@/lib/greek/diacritics';

const FALLING_DIPHTHONG = /^(αϊ|άι|αη|άη|οϊ|όι|εϊ|έι)$/;
const BEFORE_VOWEL = '(?=[αεηιουωάέήίόύώ])';

/**
 * Marks each unstressed /i/ that shares a syllable with the vowel beside it. Spelling does not show
 * this: παιδιά has two syllables and σχέδια has three.
 *
 * Each of `glideSpellings` is either a falling diphthong (αϊ in χαϊδεύω) or a consonant with its
 * /i/ (δι in παιδιά), which is marked only before a vowel.
 */
export function markGlides(text: string, glideSpellings: string[]): string {
  return glideSpellings.reduce((markedText, spelling) => {
    const pattern = FALLING_DIPHTHONG.test(spelling) ? spelling : spelling + BEFORE_VOWEL;
    return markedText.replace(new RegExp(pattern, 'g'), spelling + GLIDE_MARK);
  }, text);
}

export function removeGlideMarks(text: string): string {
  return text.replaceAll(GLIDE_MARK, '');
}
