import * as fc from 'fast-check';

import { prepareContent } from '@/lib/contentInstall/prepareContent';
import { Grade } from '@/lib/scheduling/card';
import { resetProgress } from '@/lib/sync/reset';
import { loadSampleContent, REMOVED_FORM_ID } from '@/test/sampleContent';
import { createTestDevice, gradeForm, NOON } from '@/test/testDevice';

import { undoReview } from './reviews';

const FORM_IDS = [
  REMOVED_FORM_ID,
  'el-grafo:aor.ind.act.3.sg',
  'el-grafo:futperf.ind.pass.2.pl',
  'el-grafo:pres.ptcp.act',
  'grc-logos:gen.sg',
];

const OPERATIONS = {
  gradeAgain: (device, formId) => gradeForm(device, formId, Grade.Again),
  gradeEasy: (device, formId) => gradeForm(device, formId, Grade.Easy),
  gradeAndUndo: async (device, formId) =>
    undoReview(device.database, await gradeForm(device, formId, Grade.Easy), NOON),
  reset: ({ database }) => resetProgress(database, 'thisDevice', NOON),
  installVersion1: ({ database, services }) =>
    prepareContent(database, { ...services, bundledContent: loadSampleContent(1) }),
  installVersion2: ({ database, services }) =>
    prepareContent(database, { ...services, bundledContent: loadSampleContent(2) }),
};

const SELECT_RECOMPUTED_TOTALS = `
  SELECT language, lemma_key, deck, count(*) AS started_count, sum(is_common) AS started_common_count,
         sum(state IN ('review', 'relearning')) AS learned_count,
         total(share_basis_points) FILTER (WHERE state IN ('review', 'relearning')) AS learned_basis_points
  FROM cards WHERE state != 'new' AND NOT is_archived GROUP BY 1, 2, 3`;

async function runOperations(device, operations) {
  for (const [name, formId] of operations) await OPERATIONS[name](device, formId);
}

it('keeps card_totals equal to a recount of the cards', async () => {
  const device = await createTestDevice();
  const operation = fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.constantFrom(...FORM_IDS),
  );

  const property = fc.asyncProperty(fc.array(operation, { maxLength: 6 }), async (operations) => {
    await runOperations(device, operations);

    expect(
      await device.database.queryRows('SELECT * FROM card_totals WHERE started_count != 0'),
    ).toEqual(await device.database.queryRows(SELECT_RECOMPUTED_TOTALS));
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
