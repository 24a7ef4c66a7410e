import { undoReview } from '@/lib/cards/reviews';
import { prepareContent, restorePreviousContent } from '@/lib/contentInstall/prepareContent';
import { saveDeckFilter } from '@/lib/decks/deckFilterTable';
import { Grade } from '@/lib/scheduling/card';
import { saveSetting } from '@/lib/settings/settingsTable';
import { loadSampleContent, REMOVED_FORM_ID } from '@/test/sampleContent';
import {
  createSyncedPair,
  dumpTables,
  FORM_ID,
  getTimeAfterNoon,
  OTHER_FORM_ID,
  suspendLemma,
  syncDevices,
  USER_TABLES,
} from '@/test/syncDevices';
import { createFilter, gradeForm, gradeForms, NOON } from '@/test/testDevice';

import { pullPages } from './pull';
import { verifyCards } from './replay';
import { resetProgress } from './reset';

const PULL_OPTIONS = { shouldRecreateDeletedData: false };

/** Each entry prepares `deviceA`, and returns the operation under test. */
const OPERATIONS = {
  async 'a grade'({ deviceA }) {
    return () => gradeForm(deviceA, FORM_ID, Grade.Good);
  },

  async 'an undo'({ deviceA }) {
    const review = await gradeForm(deviceA, FORM_ID, Grade.Good);
    return () => undoReview(deviceA.database, review, NOON);
  },

  async 'a pull page with every record type'({ deviceA, deviceB }) {
    await resetProgress(deviceB.database, 'allDevices', getTimeAfterNoon(5));
    await gradeForm(deviceB, FORM_ID, Grade.Good);
    await undoReview(deviceB.database, await gradeForm(deviceB, OTHER_FORM_ID, Grade.Good), NOON);
    await suspendLemma(deviceB);
    await saveSetting(deviceB.database, 'newPerDay', 5, NOON);
    await saveDeckFilter(deviceB.database, createFilter('modern', 'verb', { maxRank: 500 }), NOON);
    await syncDevices(deviceB);
    return () => pullPages(deviceA, PULL_OPTIONS);
  },

  async 'a replay'({ deviceA, deviceB }) {
    await gradeForm(deviceB, FORM_ID, Grade.Again);
    await syncDevices(deviceB);
    await pullPages(deviceA, PULL_OPTIONS);
    return () => verifyCards(deviceA.database, NOON);
  },

  async 'a reset of all devices'({ deviceA }) {
    return () => resetProgress(deviceA.database, 'allDevices', NOON);
  },

  async 'a reset of one device'({ deviceA }) {
    return () => resetProgress(deviceA.database, 'thisDevice', NOON);
  },

  async 'a content rebuild'({ deviceA }) {
    const services = { ...deviceA.services, bundledContent: loadSampleContent(2) };
    return () => prepareContent(deviceA.database, services);
  },
};

/**
 * Runs `operation` with a failure at its first statement, then at its second, and so on until it
 * succeeds. Returns the tables after each failed run.
 */
async function failEachStatement(device, operation) {
  const { connection, contentFiles } = device.services;
  let remainingStatementCount = Infinity;
  for (const methodName of ['queryRows', 'runStatement', 'runScript']) {
    const runSql = connection[methodName];
    connection[methodName] = async (sql, parameters) => {
      remainingStatementCount -= 1;
      if (remainingStatementCount === 0) throw new Error(`Injected failure at: ${sql}`);
      return runSql(sql, parameters);
    };
  }

  const tablesAfterFailures = [];
  for (let statementNumber = 1; ; statementNumber += 1) {
    remainingStatementCount = statementNumber;
    await Promise.allSettled([operation()]);
    const wasFailureInjected = remainingStatementCount <= 0;
    remainingStatementCount = Infinity;
    if (!wasFailureInjected) return tablesAfterFailures;
    tablesAfterFailures.push(await dumpTables(device, USER_TABLES));
    await restorePreviousContent(device.database, contentFiles);
  }
}

it.each(Object.keys(OPERATIONS))(
  'leaves the database as before or as after when any statement of %s fails',
  async (name) => {
    const { deviceA, deviceB } = await createSyncedPair();
    await gradeForms(deviceA, [FORM_ID, REMOVED_FORM_ID], Grade.Easy);
    const operation = await OPERATIONS[name]({ deviceA, deviceB });
    const tablesBefore = await dumpTables(deviceA, USER_TABLES);

    const tablesAfterFailures = await failEachStatement(deviceA, operation);

    const tablesAfter = await dumpTables(deviceA, USER_TABLES);
    const distinctStates = new Set(
      [...tablesAfterFailures, tablesAfter].map((tables) => JSON.stringify(tables)),
    );
    expect([...distinctStates]).toEqual([
      JSON.stringify(tablesBefore),
      JSON.stringify(tablesAfter),
    ]);
  },
);
