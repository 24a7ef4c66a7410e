import { getAxisMaximum } from './chartAxis';

it.each([
  [0, 10],
  [11, 12],
  [57, 60],
  [100, 100],
  [801, 1000],
])('rounds a highest value of %i up to %i', (highestValue, expected) => {
  expect(getAxisMaximum(highestValue)).toBe(expected);
});
