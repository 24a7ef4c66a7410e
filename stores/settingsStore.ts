import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/lib/database/database';
import { DEFAULT_SETTINGS, type SettingName, type Settings } from '@/lib/settings/settings';
import { readSettings, saveSetting } from '@/lib/settings/settingsTable';

export interface SettingsState {
  settings: Settings;
  hasSaveError: boolean;
  loadSettings: () => Promise<void>;
  /** Applies the value at once, and reverts it if the write fails. */
  updateSetting: <Name extends SettingName>(name: Name, value: Settings[Name]) => Promise<void>;
  dismissSaveError: () => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(database: Database, getNow: () => Date): SettingsStore {
  return createStore<SettingsState>((set, get) => {
    function applySetting<Name extends SettingName>(name: Name, value: Settings[Name]): void {
      set({ settings: { ...get().settings, [name]: value } });
    }

    return {
      settings: DEFAULT_SETTINGS,
      hasSaveError: false,

      loadSettings: async () => set({ settings: await readSettings(database) }),

      async updateSetting(name, value) {
        const previousValue = get().settings[name];
        if (value === previousValue) return;
        applySetting(name, value);
        try {
          await saveSetting(database, name, value, getNow());
          // A loadSettings call that began before this write has restored the previous value.
          applySetting(name, value);
          set({ hasSaveError: false });
        } catch {
          applySetting(name, previousValue);
          set({ hasSaveError: true });
        }
      },

      dismissSaveError: () => set({ hasSaveError: false }),
    };
  });
}
