import type { InflectedForm } from '@/content/types';
import type { Features, Gender } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';
import { removeDiacritics } from '@/lib/greek/diacritics';

import { countSyllables } from '../phonology/syllables';

const ARTICLES = {
  singular: { m: 'ὁ', f: 'ἡ', n: 'τό' },
  plural: { m: 'οἱ', f: 'αἱ', n: 'τά' },
};

function getStemLetters({ text, endingIndex }: InflectedForm): string {
  return removeDiacritics(text.slice(0, endingIndex ?? 0));
}

/** Abbreviates `form` to its ending if it has the stem of a polysyllabic `citationForm`. */
function abbreviateForm(form: InflectedForm, citationForm: InflectedForm): string {
  if (countSyllables(citationForm.text) === 1) return form.text;

  const stemLetters = getStemLetters(form);
  const hasSameStem =
    countSyllables(stemLetters) > 0 && stemLetters === getStemLetters(citationForm);
  return hasSameStem ? `-${form.text.slice(stemLetters.length)}` : form.text;
}

/**
 * Returns what a dictionary prints after the headword: the other genders of an adjective ("-ή, -όν"),
 * or else the genitive, with the article for each of a noun's `genders` ("-ου, ὁ").
 */
export function formatCitationSuffix(
  forms: InflectedForm[],
  citationForm: InflectedForm,
  genders: Gender[],
): string | null {
  const findDistinctForms = (changes: Features): InflectedForm[] => {
    const slotCode = getSlotCode({ ...citationForm.features, ...changes });
    return forms.filter(
      (form) => form.text !== citationForm.text && getSlotCode(form.features) === slotCode,
    );
  };
  const otherGenders = [
    ...findDistinctForms({ gender: 'f' }),
    ...findDistinctForms({ gender: 'n' }),
  ];
  const citedForms =
    otherGenders.length > 0 ? otherGenders : findDistinctForms({ case: 'genitive' });

  const articles = ARTICLES[citationForm.features.number ?? 'singular'];
  const parts = citedForms.map((form) => abbreviateForm(form, citationForm));
  if (genders.length > 0) parts.push(genders.map((gender) => articles[gender]).join('/'));
  return parts.length > 0 ? parts.join(', ') : null;
}
