import * as fc from 'fast-check';

import { dumpTables, readLogIds } from '@/test/syncDevices';
import {
  createEventsArbitrary,
  listExpectedLogIds,
  runSimulation,
  runSyncRounds,
} from '@/test/syncSimulation';
import { createTestDevice } from '@/test/testDevice';

import { computeLogChecksum } from './logChecksum';
import { countOutboxEntries } from './outbox';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = RUN_COUNT * 2000;
/** One round uploads every log, the next replays the cards, and the last distributes them. */
const CONVERGENCE_ROUND_COUNT = 3;

/** Runs random simulations to convergence, and calls `assertLogIds` with the actual and the expected logs. */
async function assertConvergence({ runCount, excludedEventNames }, assertLogIds) {
  const testDevices = await Promise.all([0, 1, 2].map(() => createTestDevice()));
  const property = fc.asyncProperty(createEventsArbitrary(excludedEventNames), async (events) => {
    const simulation = await runSimulation(testDevices, events);
    await runSyncRounds(simulation, CONVERGENCE_ROUND_COUNT);
    const { devices } = simulation;

    const [tables, ...otherTables] = await Promise.all(devices.map((device) => dumpTables(device)));
    expect(otherTables).toEqual([tables, tables]);
    expect(await Promise.all(devices.map(({ database }) => countOutboxEntries(database)))).toEqual([
      0, 0, 0,
    ]);
    assertCardsReflectLogs(tables);
    assertLogIds((await readLogIds(devices[0])).sort(), listExpectedLogIds(simulation));

    await runSyncRounds(simulation, 1);
    expect(await dumpTables(devices[2])).toEqual(tables);
  });
  await fc.assert(property, { seed: SEED, numRuns: runCount });
}

function assertCardsReflectLogs({ cards, review_logs: allLogs }) {
  for (const formId of new Set([...cards, ...allLogs].map((row) => row.form_id))) {
    const logs = allLogs.filter((log) => log.form_id === formId);
    expect(cards.find((card) => card.form_id === formId)).toMatchObject({
      reps: logs.length,
      log_checksum: computeLogChecksum(logs),
    });
  }
}

describe('three devices after random events', () => {
  it(
    'converge on exactly the reviews that were neither undone nor reset',
    () =>
      assertConvergence(
        { runCount: RUN_COUNT, excludedEventNames: ['signOut', 'switchAccount', 'deleteZone'] },
        (logIds, expectedLogIds) => expect(logIds).toEqual(expectedLogIds),
      ),
    TIMEOUT_MS,
  );

  // A reset applies to one account or one device, so here other copies of a review may outlive it.
  it(
    'converge and lose no review across sign-outs, account switches and deleted iCloud data',
    () =>
      assertConvergence(
        { runCount: Math.ceil(RUN_COUNT / 4), excludedEventNames: [] },
        (logIds, expectedLogIds) => expect(logIds).toEqual(expect.arrayContaining(expectedLogIds)),
      ),
    TIMEOUT_MS,
  );
});
