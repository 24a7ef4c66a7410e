import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import appConfig from '@/app.json';
import { iCloudClient } from '@/modules/icloud-sync';

import { createICloudSyncStore } from '../icloud/iCloudSyncStore';
import type { Services } from '../services';
import { confirmDestructiveAction } from './alerts';
import { createCacheAudioPlayer } from './audioPlayer';
import { bundledContent } from './bundledContent';
import { createCacheStorage } from './cacheStorage';
import { network } from './network';
import { createReminderScheduler } from './reminders';
import { speech } from './speech';
import { createSqliteConnection } from './sqliteConnection';
import { TimePicker } from './TimePicker';

const USER_DATABASE_FILE_NAME = 'user.db';
const CONTENT_DIRECTORY_NAME = 'content';
const AUDIO_DIRECTORY_NAME = 'audio';

export function createIosServices(): Services {
  return {
    connection: createSqliteConnection(USER_DATABASE_FILE_NAME),
    bundledContent,
    contentFiles: createCacheStorage(CONTENT_DIRECTORY_NAME),
    audioFiles: createCacheStorage(AUDIO_DIRECTORY_NAME),
    audioPlayer: createCacheAudioPlayer(AUDIO_DIRECTORY_NAME),
    speech,
    reminders: createReminderScheduler(),
    syncStore: createICloudSyncStore(iCloudClient),
    network,
    appVersion: `${appConfig.expo.version} (${appConfig.expo.ios.buildNumber})`,
    TimePicker,
    getNow: () => new Date(),
    createUuid: randomUUID,
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    confirmDestructiveAction,
  };
}
