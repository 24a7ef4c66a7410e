/** The combining marks of Greek, as they occur in NFD text. */
export const GRAVE = '\u0300';
export const ACUTE = '\u0301';
export const MACRON = '\u0304';
export const BREVE = '\u0306';
export const DIAERESIS = '\u0308';
export const SMOOTH_BREATHING = '\u0313';
export const ROUGH_BREATHING = '\u0314';
export const CIRCUMFLEX = '\u0342';
export const IOTA_SUBSCRIPT = '\u0345';

/** Follows an unstressed /i/ that is a glide (synizesis) in a Modern phonetic spelling. */
export const GLIDE_MARK = '\u032F';

/** Returns `text` without any combining marks. */
export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}
