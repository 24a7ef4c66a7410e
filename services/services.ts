import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { AudioPlayer, SpeechSynthesizer } from './audio';
import type { SqlConnection } from './database';
import type { BundledContent, FileStorage } from './files';
import type { NetworkMonitor } from './network';
import type { ReminderScheduler, TimePickerProps } from './reminders';
import type { SyncStore } from './sync';

export interface DestructivePrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Everything that needs a device. Each entry point passes its own implementations to `<App>`. */
export interface Services {
  /** The connection to the user database. */
  connection: SqlConnection;
  bundledContent: BundledContent;
  contentFiles: FileStorage;
  audioFiles: FileStorage;
  audioPlayer: AudioPlayer;
  speech: SpeechSynthesizer;
  reminders: ReminderScheduler;
  syncStore: SyncStore;
  network: NetworkMonitor;
  /** Differs between any two releases. */
  appVersion: string;
  TimePicker: ComponentType<TimePickerProps>;
  getNow: () => Date;
  createUuid: () => string;
  playHaptic: () => void;
  moveScreenReaderFocus: (view: View) => void;
  /** Shows a system alert. Resolves to true if the learner confirms. */
  confirmDestructiveAction: (prompt: DestructivePrompt) => Promise<boolean>;
}
