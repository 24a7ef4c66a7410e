import { addHours } from 'date-fns/addHours';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '@/content/sqlJsConnection';
import type { Services } from '@/services/services';

import { browserSpeech, createBrowserAudioPlayer } from './browser/audio';
import { BrowserTimePicker } from './browser/BrowserTimePicker';
import { browserBundledContent } from './browser/bundledContent';
import { openPersistentConnection } from './browser/persistentConnection';
import { createFakeSyncServices, FakeICloudClient } from './fakes/fakeICloudClient';
import { FakeReminderScheduler } from './fakes/fakeReminderScheduler';
import { createMemoryFileStorage } from './fakes/memoryFileStorage';
import { injectFailures } from './injectFailures';
import { usesStoredDatabase, type Scenario } from './scenario';
import { seedScenario } from './seedScenario';

export async function createDevServices(scenario: Scenario): Promise<Services> {
  const sqlJs = await initSqlJs({
    locateFile: () => Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri,
  });
  const isStored = usesStoredDatabase(scenario);
  const audioFiles = createMemoryFileStorage(sqlJs);
  const reminders = new FakeReminderScheduler();
  reminders.promptAnswer = scenario.notifications ?? 'granted';
  // Pushing a seeded history would occupy the page for seconds, so it takes an explicit `sync=on`.
  const iCloudClient = new FakeICloudClient(scenario.sync ?? (scenario.history ? 'off' : 'on'));
  if (scenario.iCloudData === 'deleted') iCloudClient.account.deleteZone('userDeletedZone');

  const services: Services = {
    connection: isStored
      ? await openPersistentConnection(sqlJs)
      : createSqlJsConnection(new sqlJs.Database()),
    bundledContent: browserBundledContent,
    contentFiles: createMemoryFileStorage(sqlJs),
    audioFiles,
    audioPlayer: createBrowserAudioPlayer(audioFiles),
    speech: browserSpeech,
    reminders,
    ...createFakeSyncServices(iCloudClient),
    TimePicker: BrowserTimePicker,
    getNow: () => addHours(new Date(), scenario.clockOffsetHours ?? 0),
    createUuid: () => crypto.randomUUID(),
    playHaptic: () => undefined,
    moveScreenReaderFocus: () => undefined,
    confirmDestructiveAction: async ({ title, message }) => confirm(`${title}\n\n${message}`),
  };

  if (!isStored) await seedScenario(services, scenario);
  return injectFailures(services, scenario);
}
