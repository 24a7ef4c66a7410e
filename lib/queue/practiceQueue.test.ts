import { subDays } from 'date-fns/subDays';

import { saveSuspension } from '@/lib/cards/suspensions';
import { Grade } from '@/lib/scheduling/card';
import { readNewFormIds } from '@/test/queue';
import {
  createTestDevice,
  disableAllDecks,
  enableOnlyDeck,
  gradeForm,
  gradeForms,
  NOON,
} from '@/test/testDevice';

import { createPracticeQueue } from './practiceQueue';

function readHead({ database }, gradedFormIds = []) {
  return createPracticeQueue(database, 'modern', { case: 'genitive', number: 'plural' }).readHead(
    NOON,
    gradedFormIds,
  );
}

/** The noun has stability 8.3 after 6 days; the adjective has stability 2.3 after 3 days, so it is weaker. */
async function createDeviceWithCards() {
  const device = await createTestDevice();
  await gradeForm(device, 'el-thalassa:gen.pl', Grade.Easy, subDays(NOON, 6));
  await gradeForm(device, 'el-kalos:gen.pl.m', Grade.Good, subDays(NOON, 3));
  await gradeForm(device, 'el-thalassa:gen.sg', Grade.Again, subDays(NOON, 30));
  return device;
}

it('starts with the matching card that is least likely to be recalled', async () => {
  expect(await readHead(await createDeviceWithCards())).toEqual({
    formId: 'el-kalos:gen.pl.m',
    counts: { new: 0, learning: 1, due: 1 },
  });
});

it('moves on from a graded card', async () => {
  const head = await readHead(await createDeviceWithCards(), ['el-kalos:gen.pl.m']);

  expect(head.formId).toBe('el-thalassa:gen.pl');
});

it('skips a suspended lemma', async () => {
  const device = await createDeviceWithCards();
  await saveSuspension(device.database, { lemmaId: 'el-kalos', isSuspended: true }, NOON);

  expect((await readHead(device)).formId).toBe('el-thalassa:gen.pl');
});

it('drops a lemma that is suspended during the session', async () => {
  const { database } = await createDeviceWithCards();
  const queue = createPracticeQueue(database, 'modern', { number: 'plural' });
  await queue.readHead(NOON, []);

  await saveSuspension(database, { lemmaId: 'el-kalos', isSuspended: true }, NOON);

  expect((await queue.readHead(NOON, [])).formId).toBe('el-thalassa:gen.pl');
});

it('ignores the deck filters', async () => {
  const device = await createDeviceWithCards();
  await disableAllDecks(device, 'modern');

  expect((await readHead(device)).formId).toBe('el-kalos:gen.pl.m');
});

it('holds at most 20 cards', async () => {
  const device = await createTestDevice();
  await enableOnlyDeck(device, 'modern', 'adjective', {
    case: ['genitive'],
    number: ['plural'],
    formScope: 'all',
  });
  await gradeForms(device, await readNewFormIds(device, 'modern', 25), Grade.Easy);

  expect((await readHead(device)).counts.due).toBe(20);
});
