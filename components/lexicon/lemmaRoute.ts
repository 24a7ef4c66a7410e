import { useLocalSearchParams, type Href } from 'expo-router';

import { createFormId, parseFormId } from '@/lib/grammar/slotCodes';

/** The parameters of the lemma and grid routes. `marked` is a comma-separated list of slot codes. */
type LemmaParameters = { lemmaId: string; marked?: string };

export function createLemmaParameters(lemmaId: string, markedFormIds: string[]): LemmaParameters {
  const marked = markedFormIds.map((formId) => parseFormId(formId).slotCode).join(',');
  return marked === '' ? { lemmaId } : { lemmaId, marked };
}

/** Returns the route of a lemma's entry. Its Grid button marks the cells of `markedFormIds`. */
export function getLemmaRoute(lemmaId: string, markedFormIds: string[] = []): Href {
  return { pathname: '/lemma/[lemmaId]', params: createLemmaParameters(lemmaId, markedFormIds) };
}

/** A link can name any lemma and any slot, so neither is known to exist. */
export function useLemmaParameters(): { lemmaId: string; markedFormIds: string[] } {
  const { lemmaId, marked } = useLocalSearchParams<LemmaParameters>();
  // A repeated parameter arrives as an array, which String joins with commas.
  const slotCodes = marked ? [...new Set(String(marked).split(','))] : [];
  return { lemmaId, markedFormIds: slotCodes.map((code) => createFormId(lemmaId, code)) };
}
