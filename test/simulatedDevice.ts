import { createFakeSyncServices, FakeICloudClient } from '@/dev/fakes/fakeICloudClient';
import { runSync } from '@/lib/sync/runSync';
import { SyncError } from '@/services/sync';

import { USER_TABLES } from './syncDevices';

const PAUSING_METHOD_NAMES = [
  'createZone',
  'fetchZoneChanges',
  'saveRecords',
  'writeKeyValueRecords',
];

class TerminationError extends Error {}

/**
 * A `SyncContext` whose sync pauses before each request and before each response, so that a test
 * can interleave it with local writes, restarts and the syncs of other devices.
 */
export class SimulatedDevice {
  clockOffsetMs = 0;
  /** The reviews of the open session, which can be undone. */
  sessionReviews = [];
  onSettingsPulled = async () => undefined;

  private pausedSync = null;
  private step = null;

  /** Reuses the database of `testDevice`, because installing the content is the slow part of a run. */
  constructor(testDevice, account, clock) {
    this.database = testDevice.database;
    this.iCloud = new FakeICloudClient('on', account);
    this.services = {
      ...createFakeSyncServices(this.iCloud),
      getNow: () => new Date(clock.time + this.clockOffsetMs),
    };

    for (const methodName of PAUSING_METHOD_NAMES) {
      const sendRequest = this.iCloud[methodName].bind(this.iCloud);
      this.iCloud[methodName] = async (...parameters) => {
        await this.pauseSync();
        const response = await sendRequest(...parameters);
        await this.pauseSync();
        return response;
      };
    }
  }

  clearDatabase() {
    const script = USER_TABLES.map((tableName) => `DELETE FROM ${tableName};`).join('');
    return this.database.runInTransaction((transaction) => transaction.runScript(script));
  }

  /** Starts a sync or resumes the paused one, and runs it for at most `stepCount` steps. */
  async advanceSync(stepCount = Infinity) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await this.runStep((pausedSync) => (pausedSync ? pausedSync.resolve() : this.startSync()));
      if (!this.pausedSync) return;
    }
  }

  /** Ends the session, and aborts the paused sync before it can write anything else. */
  async restartApp() {
    this.sessionReviews = [];
    if (!this.pausedSync) return;
    await this.runStep((pausedSync) => pausedSync.reject(new TerminationError()));
  }

  /** Resolves when the sync next pauses or ends. */
  private runStep(resumeSync) {
    const { pausedSync } = this;
    this.pausedSync = null;
    return new Promise((resolve, reject) => {
      this.step = { resolve, reject };
      resumeSync(pausedSync);
    });
  }

  private async startSync() {
    try {
      await runSync(this, 'manual');
      this.step.resolve();
    } catch (error) {
      if (error instanceof SyncError || error instanceof TerminationError) this.step.resolve();
      else this.step.reject(error);
    }
  }

  private pauseSync() {
    return new Promise((resolve, reject) => {
      this.pausedSync = { resolve, reject };
      this.step.resolve();
    });
  }
}
