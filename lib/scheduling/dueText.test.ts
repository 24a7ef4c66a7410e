import { formatDueTime, formatInterval } from './dueText';

const NOON = new Date('2027-01-11T12:00');

it.each([
  ['2027-01-11T11:00', 'now'],
  ['2027-01-11T12:00:30', 'in 1 minute'],
  ['2027-01-11T19:30', 'today at 7:30 PM'],
  ['2027-01-12T04:00', 'tomorrow at 4:00 AM'],
  ['2027-01-17T04:00', 'in 6 days'],
])('describes the due time %s as "%s"', (due, expected) => {
  expect(formatDueTime(new Date(due).getTime(), NOON)).toBe(expected);
});

it.each([
  [0, '10 min'],
  [4, '4 d'],
  [45, '1.5 mo'],
  [730, '2 y'],
])('describes an interval of %i days as "%s"', (scheduledDays, expected) => {
  const card = { due: new Date('2027-01-11T12:10').getTime() };

  expect(formatInterval({ card, scheduledDays }, NOON)).toBe(expected);
});
