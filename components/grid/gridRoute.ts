import type { Href } from 'expo-router';

import { parseFormId } from '@/lib/grammar/slotCodes';

/** Returns the route of a lemma's grid, with the cells of `markedFormIds` marked. */
export function getGridRoute(lemmaId: string, markedFormIds: string[]): Href {
  const marked = markedFormIds.map((formId) => parseFormId(formId).slotCode).join(',');
  return { pathname: '/grid/[lemmaId]', params: { lemmaId, marked } };
}
