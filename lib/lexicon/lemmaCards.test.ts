import { Grade } from '@/lib/scheduling/card';
import { createTestDevice, gradeForm, gradeForms } from '@/test/testDevice';

import { readLemmaCards, readLemmaProgress } from './lemmaCards';

describe('readLemmaProgress', () => {
  it('counts review and relearning cards as learned', async () => {
    const device = await createTestDevice();
    await gradeForms(device, ['grc-logos:gen.sg', 'grc-logos:dat.sg'], Grade.Easy);
    await gradeForms(device, ['grc-logos:dat.sg', 'grc-logos:acc.sg'], Grade.Again);

    const { allForms } = await readLemmaProgress(device.database, 'grc-logos');

    expect(allForms).toEqual({ new: 7, learning: 1, learned: 2, total: 10 });
  });

  it('leaves the citation form out of the common forms', async () => {
    const device = await createTestDevice();
    await gradeForms(device, ['grc-logos:nom.sg', 'grc-logos:acc.sg'], Grade.Easy);

    const { commonForms } = await readLemmaProgress(device.database, 'grc-logos');

    expect(commonForms.learned).toBe(1);
  });
});

describe('readLemmaCards', () => {
  it('returns only the cards of the lemma', async () => {
    const device = await createTestDevice();
    await gradeForm(device, 'grc-logos:gen.sg', Grade.Good);
    await gradeForm(device, 'el-logos:gen.sg', Grade.Good);

    const { cardsByFormId } = await readLemmaCards(device.database, 'grc-logos');

    expect(Object.keys(cardsByFormId)).toEqual(['grc-logos:gen.sg']);
  });
});
