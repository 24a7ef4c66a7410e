import { subDays } from 'date-fns/subDays';

import { undoReview } from '@/lib/cards/reviews';
import { Grade } from '@/lib/scheduling/card';
import { studyAt } from '@/test/reviewHistory';
import { createTestDevice, gradeForm, NOON } from '@/test/testDevice';

import { readStreak, readStudiedWeekdays } from './streak';

describe('the streak at noon on January 11', () => {
  it.each([
    ['counts today', ['2027-01-10T12:00', '2027-01-11T09:00'], 2],
    ['survives while today has no review yet', ['2027-01-09T12:00', '2027-01-10T12:00'], 2],
    ['ends at a missed day', ['2027-01-08T12:00', '2027-01-09T12:00', '2027-01-11T09:00'], 1],
    ['counts a day with two sessions once', ['2027-01-10T09:00', '2027-01-10T21:00'], 1],
    ['ignores a review dated tomorrow', ['2027-01-12T12:00'], 0],
    ['is 0 after a missed yesterday', ['2027-01-09T12:00'], 0],
    ['counts 03:30 toward the previous day', ['2027-01-09T12:00', '2027-01-11T03:30'], 2],
  ])('%s', async (_, times, expected) => {
    const device = await createTestDevice();
    await studyAt(device, times);

    expect(await readStreak(device.database, 'modern', NOON)).toBe(expected);
  });

  it('continues across both changes of daylight saving time', async () => {
    const dayCount = 300;
    const device = await createTestDevice();
    await studyAt(
      device,
      Array.from({ length: dayCount }, (_, index) => subDays(NOON, dayCount - index)),
    );

    expect(await readStreak(device.database, 'modern', NOON)).toBe(dayCount);
  });

  it('ignores the other language', async () => {
    const device = await createTestDevice();
    await studyAt(device, [NOON]);

    expect(await readStreak(device.database, 'ancient', NOON)).toBe(0);
  });

  it('ignores an undone review', async () => {
    const device = await createTestDevice();
    await undoReview(device.database, await gradeForm(device, 'el-kai:base', Grade.Good), NOON);

    expect(await readStreak(device.database, 'modern', NOON)).toBe(0);
  });
});

it.each([
  ['2027-01-13T12:00', [true, false, true]],
  ['2027-01-18T03:00', [true, false, true, false, false, false, false]],
  ['2027-01-18T04:00', [false]],
])('lists the studied days from Monday at %s', async (now, expected) => {
  const device = await createTestDevice();
  await studyAt(device, ['2027-01-11T12:00', '2027-01-13T09:00']);

  expect(await readStudiedWeekdays(device.database, 'modern', new Date(now))).toEqual(expected);
});
