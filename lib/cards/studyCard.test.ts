import { createTestDevice } from '@/test/testDevice';

import { readStudyCard } from './studyCard';

it.each([
  ['grc-ego:dat.sg', true],
  ['grc-ego:dat.sg.weak', false],
  ['grc-ego:dat.pl', false],
  ['grc-luo:aor.ind.act.1.sg', false],
])('reports whether %s has a variant: %s', async (formId, expected) => {
  const { database } = await createTestDevice();

  expect((await readStudyCard(database, formId)).hasVariant).toBe(expected);
});
