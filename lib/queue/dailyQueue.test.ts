import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { readCard, writeCard } from '@/lib/cards/cardTable';
import { saveSuspension } from '@/lib/cards/suspensions';
import { Grade } from '@/lib/scheduling/card';
import { readNewFormIds } from '@/test/queue';
import { createTestDevice, enableOnlyDeck, gradeForm, gradeForms, NOON } from '@/test/testDevice';

import { createDailyQueue } from './dailyQueue';

const VERB_FORM_ID = 'el-grafo:aor.ind.act.3.pl';
const RARE_FORM_ID = 'el-grafo:futperf.ind.pass.2.pl';
const NOUN_FORM_ID = 'el-thalassa:gen.pl';

function readHead({ database }, { newPerDay = 0, now = NOON, gradedFormIds = [] } = {}) {
  return createDailyQueue(database, 'modern', newPerDay).readHead(now, gradedFormIds);
}

async function createDeviceWithDueCard(formId) {
  const device = await createTestDevice();
  await gradeForm(device, formId, Grade.Easy, subDays(NOON, 30));
  return device;
}

describe('the order', () => {
  it('puts a due card before new cards', async () => {
    const device = await createDeviceWithDueCard(VERB_FORM_ID);

    expect(await readHead(device, { newPerDay: 20 })).toEqual({
      formId: VERB_FORM_ID,
      counts: { new: 20, learning: 0, due: 1 },
    });
  });

  it('puts the earliest due date first', async () => {
    const device = await createDeviceWithDueCard(VERB_FORM_ID);
    await gradeForm(device, NOUN_FORM_ID, Grade.Easy, subDays(NOON, 60));

    expect((await readHead(device)).formId).toBe(NOUN_FORM_ID);
  });

  it.each([
    [9, false],
    [10, true],
  ])(
    'puts a 10-minute learning card before new cards after %i minutes: %s',
    async (minuteCount, expected) => {
      const device = await createTestDevice();
      await gradeForm(device, VERB_FORM_ID, Grade.Good);

      const head = await readHead(device, { newPerDay: 20, now: addMinutes(NOON, minuteCount) });

      expect(head.formId === VERB_FORM_ID).toBe(expected);
    },
  );
});

describe('when nothing else is left', () => {
  it.each([
    [20, VERB_FORM_ID],
    [21, null],
  ])('a learning card that is due in %i minutes gives %s', async (minuteCount, expected) => {
    const device = await createTestDevice();
    await gradeForm(device, VERB_FORM_ID, Grade.Good, addMinutes(NOON, minuteCount - 10));

    expect((await readHead(device)).formId).toBe(expected);
  });

  it('another learning card comes before the one that was just graded', async () => {
    const device = await createTestDevice();
    await gradeForm(device, NOUN_FORM_ID, Grade.Good);
    await gradeForm(device, VERB_FORM_ID, Grade.Again);

    expect((await readHead(device, { gradedFormIds: [VERB_FORM_ID] })).formId).toBe(NOUN_FORM_ID);
  });
});

describe('a due card', () => {
  it('stays in the queue although it is not a common form', async () => {
    expect((await readHead(await createDeviceWithDueCard(RARE_FORM_ID))).formId).toBe(RARE_FORM_ID);
  });

  it.each([
    ['its deck is off', 'noun', {}],
    ['a chip excludes it', 'verb', { tense: ['present'] }],
    ['its lemma is beyond maxRank', 'verb', { maxRank: 100 }],
  ])('is withheld when %s', async (_, deck, changes) => {
    const device = await createDeviceWithDueCard(VERB_FORM_ID);

    await enableOnlyDeck(device, 'modern', deck, changes);

    expect((await readHead(device)).formId).toBeNull();
  });

  it('is withheld when it is archived', async () => {
    const device = await createDeviceWithDueCard('el-unknown:base');

    expect((await readHead(device)).formId).toBeNull();
  });

  it('is withheld when its lemma is suspended', async () => {
    const device = await createDeviceWithDueCard(VERB_FORM_ID);

    await saveSuspension(device.database, { lemmaId: 'el-grafo', isSuspended: true }, NOON);

    expect((await readHead(device)).formId).toBeNull();
  });

  it.each([
    ['today in Los Angeles', '2027-01-11T04:00-08:00', 1],
    ['tomorrow in Tokyo', '2027-01-12T04:00+09:00', 0],
  ])(
    'keeps its due day after travel when it was scheduled for %s',
    async (_, due, expectedCount) => {
      const device = await createDeviceWithDueCard(VERB_FORM_ID);
      const card = {
        ...(await readCard(device.database, VERB_FORM_ID)),
        due: new Date(due).getTime(),
      };
      await device.database.runInTransaction((transaction) => writeCard(transaction, card));

      const head = await readHead(device, { now: new Date('2027-01-11T08:00') });

      expect(head.counts.due).toBe(expectedCount);
    },
  );
});

it('gives an open session the new allowance at 04:00', async () => {
  const device = await createTestDevice();
  const queue = createDailyQueue(device.database, 'modern', 3);
  await queue.readHead(NOON, []);
  await gradeForms(device, await readNewFormIds(device, 'modern', 3), Grade.Easy);

  const head = await queue.readHead(new Date('2027-01-12T04:00'), []);

  expect(head.counts.new).toBe(3);
});
