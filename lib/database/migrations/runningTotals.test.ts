import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';

import { readReviewLogs, writeReviewLog } from '@/lib/cards/reviewLogTable';
import { undoReview } from '@/lib/cards/reviews';
import { prepareContent } from '@/lib/contentInstall/prepareContent';
import { Grade } from '@/lib/scheduling/card';
import { resetProgress } from '@/lib/sync/reset';
import { loadSampleContent, REMOVED_FORM_ID } from '@/test/sampleContent';
import { createTestDevice, gradeForm, NOON } from '@/test/testDevice';

const FORM_IDS = [
  REMOVED_FORM_ID,
  'el-grafo:aor.ind.act.3.sg',
  'el-grafo:futperf.ind.pass.2.pl',
  'el-grafo:pres.ptcp.act',
  'grc-logos:gen.sg',
];

const OPERATIONS = {
  gradeAgain: (device, formId) => gradeForm(device, formId, Grade.Again),
  gradeEasy: (device, formId) => gradeForm(device, formId, Grade.Easy, addMinutes(NOON, 20)),
  gradeAndUndo: async (device, formId) =>
    undoReview(device.database, await gradeForm(device, formId, Grade.Easy), NOON),
  rewriteLogs: ({ database }, formId) =>
    database.runInTransaction(async (transaction) => {
      for (const log of await readReviewLogs(transaction, formId))
        await writeReviewLog(transaction, log);
    }),
  reset: ({ database }) => resetProgress(database, 'thisDevice', NOON),
  installVersion1: ({ database, services }) =>
    prepareContent(database, { ...services, bundledContent: loadSampleContent(1) }),
  installVersion2: ({ database, services }) =>
    prepareContent(database, { ...services, bundledContent: loadSampleContent(2) }),
};

const RECOUNT_CARDS = `
  SELECT lemma_key, count(*) AS started_count, sum(is_common) AS started_common_count,
         sum(deck = 'participle') AS started_participle_count,
         sum(deck = 'participle' AND is_common) AS started_common_participle_count,
         sum(state IN ('review', 'relearning')) AS learned_count,
         total(share_basis_points) FILTER (WHERE state IN ('review', 'relearning')) AS learned_basis_points
  FROM cards WHERE state != 'new' AND NOT is_archived GROUP BY lemma_key`;

const RECOUNT_LOGS = `
  SELECT language, reviewed_at - reviewed_at % (15 * 60000) AS start_time, count(*) AS review_count,
         sum(previous_state = 'new') AS new_count, sum(grade = 1) AS missed_count,
         sum(previous_state = 'review') AS retention_review_count,
         sum(previous_state = 'review' AND grade = 1) AS lapse_count
  FROM review_logs GROUP BY language, start_time`;

async function runOperations(device, operations) {
  for (const [name, formId] of operations) await OPERATIONS[name](device, formId);
}

it.each([
  ['lemma_totals', 'SELECT * FROM lemma_totals WHERE started_count != 0', RECOUNT_CARDS],
  ['review_totals', 'SELECT * FROM review_totals WHERE review_count != 0', RECOUNT_LOGS],
])('keeps %s equal to a recount', async (_, selectTotals, selectRecount) => {
  const device = await createTestDevice();
  const operation = fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.constantFrom(...FORM_IDS),
  );

  const property = fc.asyncProperty(fc.array(operation, { maxLength: 6 }), async (operations) => {
    await runOperations(device, operations);

    expect(await device.database.queryRows(selectTotals)).toEqual(
      await device.database.queryRows(selectRecount),
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
