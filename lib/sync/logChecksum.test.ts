import { computeLogChecksum } from './logChecksum';

it.each([
  ['a', 0xe40c292c],
  ['foobar', 0xbf9cf968],
])('gives the id "%s" its published FNV-1a hash', (id, expectedChecksum) => {
  expect(computeLogChecksum([{ id }])).toBe(expectedChecksum);
});

it('does not depend on the order of the logs', () => {
  expect(computeLogChecksum([{ id: 'a' }, { id: 'b' }])).toBe(
    computeLogChecksum([{ id: 'b' }, { id: 'a' }]),
  );
});
