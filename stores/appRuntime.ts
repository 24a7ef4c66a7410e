import { QueryClient } from '@tanstack/react-query';

import { Database } from '@/lib/database/database';
import { SyncScheduler } from '@/lib/sync/syncScheduler';
import type { Services } from '@/services/services';

import { createSettingsStore, type SettingsStore } from './settingsStore';

/** The first element of the key of each query that reads user tables. */
export const USER_QUERY_KEY = 'user';

/** The objects that live as long as the app. */
export interface AppRuntime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  syncScheduler: SyncScheduler;
}

export function createAppRuntime(services: Services): AppRuntime {
  const database = new Database(services.connection);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribeToCommits(() => invalidateUserQueries(queryClient));

  const settingsStore = createSettingsStore(database, services.getNow);
  const onSettingsPulled = settingsStore.getState().loadSettings;
  const syncScheduler = new SyncScheduler({ database, services, onSettingsPulled });

  return { services, database, queryClient, settingsStore, syncScheduler };
}

/** The visible screen reads its data again at once, and the others when they are next shown. */
export function invalidateUserQueries(queryClient: QueryClient): void {
  const filters = { queryKey: [USER_QUERY_KEY] };
  // invalidateQueries does not restart a query's first read, which may have begun before the commit.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}
