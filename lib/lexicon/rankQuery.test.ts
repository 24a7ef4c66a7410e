import { parseRankQuery } from './rankQuery';

it.each([
  ['1', 1],
  [' #500 ', 500],
  ['#1,200', 1200],
  ['10.000', 10_000],
])('reads "%s" as rank %i', (query, expected) => {
  expect(parseRankQuery(query)).toBe(expected);
});

it.each(['0', '10001', '#', '-5', '1e3', '2nd', 'λόγος'])('finds no rank in "%s"', (query) => {
  expect(parseRankQuery(query)).toBeNull();
});
