import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '@/content/sqlJsConnection';
import { createFakeSyncServices, FakeICloudClient } from '@/dev/fakes/fakeICloudClient';
import { FakeReminderScheduler } from '@/dev/fakes/fakeReminderScheduler';
import { createMemoryFileStorage } from '@/dev/fakes/memoryFileStorage';

import { loadSampleContent } from './sampleContent';

/** Returns the services of a device on which the app has never run. SQLite is real. */
export async function createTestServices() {
  const sqlJs = await initSqlJs();
  const connection = createSqlJsConnection(new sqlJs.Database());
  // The journal file and file locks of sql.js would make each transaction slow.
  await connection.runScript('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  return {
    connection,
    bundledContent: loadSampleContent(),
    contentFiles: createMemoryFileStorage(sqlJs),
    audioFiles: createMemoryFileStorage(sqlJs),
    audioPlayer: { playFile: jest.fn(async () => undefined) },
    speech: {
      hasGreekVoice: jest.fn(async () => true),
      speakGreek: jest.fn(async () => undefined),
    },
    reminders: new FakeReminderScheduler(),
    ...createFakeSyncServices(new FakeICloudClient('off')),
    TimePicker: 'TimePicker',
    getNow: () => new Date(),
    createUuid: () => randomUUID(),
    playHaptic: jest.fn(),
    moveScreenReaderFocus: jest.fn(),
    confirmDestructiveAction: jest.fn(async () => true),
  };
}
