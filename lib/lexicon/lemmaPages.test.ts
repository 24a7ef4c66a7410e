import { createTestDevice } from '@/test/testDevice';

import { readLemmaPage } from './lemmaPages';

describe('readLemmaPage', () => {
  it('continues the ranks of one language from page to page', async () => {
    const { database } = await createTestDevice();

    const firstPage = await readLemmaPage(database, 'ancient', 0);
    const secondPage = await readLemmaPage(database, 'ancient', 1);

    expect([firstPage[0], firstPage.at(-1), secondPage[0]]).toMatchObject([
      { language: 'ancient', frequencyRank: 1 },
      { language: 'ancient', frequencyRank: 25 },
      { language: 'ancient', frequencyRank: 26 },
    ]);
  });
});
