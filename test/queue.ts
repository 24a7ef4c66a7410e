import { readNewCards } from '@/lib/queue/newCards';
import { readStudyScope } from '@/lib/queue/studyScope';

import { NOON } from './testDevice';

export async function readNewFormIds({ database }, language, newPerDay, now = NOON) {
  const newCards = await readNewCards(
    database,
    await readStudyScope(database, language),
    newPerDay,
    now,
  );
  return newCards.map((card) => card.formId);
}
