import { createFilter, createTestDevice } from '@/test/testDevice';

import { readChipGroups, toggleChip } from './filterChips';

it('offers only the features and values that occur in the deck', async () => {
  const { database } = await createTestDevice();

  expect(await readChipGroups(database, 'modern', 'noun')).toEqual([
    { feature: 'case', values: ['nominative', 'genitive', 'accusative', 'vocative'] },
    { feature: 'number', values: ['singular', 'plural'] },
    { feature: 'gender', values: ['m', 'f', 'n'] },
  ]);
});

it('offers Middle and Passive in place of mediopassive', async () => {
  const { database } = await createTestDevice();

  expect(await readChipGroups(database, 'ancient', 'verb')).toContainEqual({
    feature: 'voice',
    values: ['active', 'middle', 'passive'],
  });
});

it.each([
  ['present', ['present', 'aorist']],
  ['aorist', []],
])('toggles the %s chip of a filter that selects the aorist', (value, expected) => {
  const filter = createFilter('modern', 'verb', { tense: ['aorist'] });

  expect(toggleChip(filter, 'tense', value).selectedValues.tense).toEqual(expected);
});
