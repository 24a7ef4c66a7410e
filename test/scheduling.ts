import { createNewCard } from '@/lib/scheduling/card';
import { gradeCard } from '@/lib/scheduling/scheduler';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

export const NEW_CARD = createNewCard('grc-luo:pres.ind.act.2.sg');

/** Grades `card` with the default settings and no fuzz, unless `options` says otherwise. */
export function gradeAt(card, grade, time, options = {}) {
  return gradeCard(card, grade, {
    ...DEFAULT_SETTINGS,
    isFuzzEnabled: false,
    now: new Date(time),
    ...options,
  });
}
