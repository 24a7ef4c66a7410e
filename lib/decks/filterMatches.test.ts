import { createFilter, createTestDevice } from '@/test/testDevice';

import { countFilterMatches } from './filterMatches';

// The Attic article has 4 cases, 2 numbers and 3 genders.
it.each([
  [{ formScope: 'all' }, 24, 1],
  [{ formScope: 'common' }, 23, 1],
  [{ formScope: 'all', case: ['genitive', 'dative'], gender: ['f'] }, 4, 1],
  [{ formScope: 'all', case: ['vocative'] }, 0, 0],
])(
  'counts the forms of the Attic article that match %j',
  async (changes, cardCount, lemmaCount) => {
    const { database } = await createTestDevice();

    expect(await countFilterMatches(database, createFilter('ancient', 'article', changes))).toEqual(
      { cardCount, lemmaCount },
    );
  },
);
