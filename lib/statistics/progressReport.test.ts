import { readCard, writeCard } from '@/lib/cards/cardTable';
import { saveSuspension } from '@/lib/cards/suspensions';
import { Grade } from '@/lib/scheduling/card';
import { createTestDevice, gradeForm, NOON } from '@/test/testDevice';

import { readPeriodReport, readProgressSummary } from './progressReport';

/** Four reviews of review-state cards (marked), of which one fails. */
const HISTORY = [
  ['el-kai:base', Grade.Easy, '2026-12-20T12:00'],
  ['el-kai:base', Grade.Good, '2026-12-28T12:00'], // review state
  ['el-na:base', Grade.Easy, '2027-01-05T04:00'],
  ['el-kai:base', Grade.Again, '2027-01-10T12:00'], // review state
  ['el-kai:base', Grade.Good, '2027-01-11T03:59'],
  ['el-kai:base', Grade.Good, '2027-01-11T09:00'], // review state
  ['el-na:base', Grade.Hard, '2027-01-11T09:01'], // review state
];

async function readReport(period) {
  const device = await createTestDevice();
  for (const [formId, grade, time] of HISTORY)
    await gradeForm(device, formId, grade, new Date(time));
  return readPeriodReport(device.database, 'modern', period, NOON);
}

async function createDeviceWithDueDates(dueDatesByFormId) {
  const device = await createTestDevice();
  for (const [formId, due] of Object.entries(dueDatesByFormId)) {
    const card = {
      ...(await readCard(device.database, formId)),
      state: 'review',
      due: new Date(due).getTime(),
    };
    await device.database.runInTransaction((transaction) => writeCard(transaction, card));
  }
  return device;
}

it('counts the reviews of each study day', async () => {
  const { activities } = await readReport('week');

  expect(activities.map((activity) => activity.reviewCount)).toEqual([1, 0, 0, 0, 0, 2, 2]);
});

it('counts first grades as new', async () => {
  const { activities } = await readReport('week');

  expect(activities.map((activity) => activity.newCount)).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

it('adds up seven days per bar in the year', async () => {
  const { activities } = await readReport('year');

  expect(activities.slice(-4).map((activity) => activity.reviewCount)).toEqual([1, 1, 0, 5]);
});

it.each([
  ['week', 2 / 3],
  ['month', 3 / 4],
])('measures the retention of the %s on review-state cards', async (period, expected) => {
  expect((await readReport(period)).retention).toBe(expected);
});

it('forecasts 14 days, with overdue cards on the first', async () => {
  const { database } = await createDeviceWithDueDates({
    'el-kai:base': '2026-12-01T04:00',
    'el-na:base': '2027-01-11T04:00',
    'el-thalassa:gen.sg': '2027-01-13T04:00',
    'el-thalassa:gen.pl': '2027-01-24T04:00',
    'el-thalassa:acc.pl': '2027-01-25T04:00',
  });

  const { forecast } = await readPeriodReport(database, 'modern', 'week', NOON);

  expect(forecast).toEqual([2, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

it('leaves suspended cards out of the forecast', async () => {
  const { database } = await createDeviceWithDueDates({ 'el-kai:base': '2027-01-11T04:00' });
  await saveSuspension(database, { lemmaId: 'el-kai', isSuspended: true }, NOON);

  const { forecast } = await readPeriodReport(database, 'modern', 'week', NOON);

  expect(forecast[0]).toBe(0);
});

it('has no summary for a language that was never studied', async () => {
  const device = await createTestDevice();
  await gradeForm(device, 'el-kai:base', Grade.Good);

  expect(await readProgressSummary(device.database, 'ancient', NOON)).toBeNull();
});
