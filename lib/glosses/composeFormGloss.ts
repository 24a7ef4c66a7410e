import type { Language } from '@/lib/grammar/categories';
import type { Features } from '@/lib/grammar/features';

import type { GlossInflections } from './glossInflections';
import { composeAdjectiveGloss, composeNounGloss, composePronounGloss } from './nominalGloss';
import { composeVerbGloss } from './verbGloss';

export type { GlossInflections };

/** Returns the English gloss of one form, such as "they wrote" or "of the men". */
export function composeFormGloss(
  glossInflections: GlossInflections,
  features: Features,
  language: Language,
): string {
  switch (glossInflections.kind) {
    case 'verb':
      return composeVerbGloss(glossInflections, features, language);
    case 'noun':
      return composeNounGloss(glossInflections, features, language);
    case 'adjective':
      return composeAdjectiveGloss(glossInflections, features, language);
    case 'pronoun':
      return composePronounGloss(glossInflections, features, language);
    case 'uninflected':
      return glossInflections.text;
  }
}
