import type { Href } from 'expo-router';

import { createLemmaParameters } from '@/components/lexicon/lemmaRoute';

/** Returns the route of a lemma's grid, with the cells of `markedFormIds` marked. */
export function getGridRoute(lemmaId: string, markedFormIds: string[]): Href {
  return { pathname: '/grid/[lemmaId]', params: createLemmaParameters(lemmaId, markedFormIds) };
}
