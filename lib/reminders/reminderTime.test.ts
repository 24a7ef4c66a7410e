import { getNextReminderTime } from './reminderTime';

it.each([
  ['2027-01-11T12:00', '2027-01-11T19:30'],
  ['2027-01-11T19:30', '2027-01-12T19:30'],
  ['2027-03-27T20:00', '2027-03-28T19:30+03:00'],
])('at %s, the next 19:30 reminder is at %s', (now, expected) => {
  expect(getNextReminderTime('19:30', new Date(now))).toEqual(new Date(expected));
});
