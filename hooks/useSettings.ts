import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { SettingName, Settings } from '@/lib/settings/settings';
import type { SettingsState } from '@/stores/settingsStore';

export function useSetting<Name extends SettingName>(name: Name): Settings[Name] {
  return useStore(useRuntime().settingsStore, (state) => state.settings[name]);
}

export function useUpdateSetting(): SettingsState['updateSetting'] {
  return useStore(useRuntime().settingsStore, (state) => state.updateSetting);
}
