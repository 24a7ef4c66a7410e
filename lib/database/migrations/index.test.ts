import { createHash } from 'node:crypto';

import { MIGRATIONS } from '.';

// Learners' databases have already run these, so a schema change needs a new migration.
it.each([
  [1, '745aa9b5af09ccd0a50293d07336c49f'],
  [2, '980395fdbe04093f4e64ad17b19da583'],
  [3, '1b691395c3ebb4d797310a3529a1507a'],
])('keeps released migration %i unchanged', (version, expectedMd5) => {
  expect(
    createHash('md5')
      .update(MIGRATIONS[version - 1])
      .digest('hex'),
  ).toBe(expectedMd5);
});
