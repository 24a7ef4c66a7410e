import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { SqlReader } from '@/services/database';
import { USER_QUERY_KEY } from '@/stores/appRuntime';

/**
 * Reads data that depends on user tables or on the time. While its screen is focused, it is read
 * again after each commit, each minute and on foreground. `key` must list every input of `read`.
 * After `key` changes, the previous result stays until the new one arrives.
 */
export function useUserQuery<Result>(
  key: QueryKey,
  read: (reader: SqlReader, now: Date) => Promise<Result>,
): UseQueryResult<Result> {
  const { database, services } = useRuntime();
  return useQuery({
    queryKey: [USER_QUERY_KEY, ...key],
    queryFn: ({ signal }) => read(createAbortableReader(database, signal), services.getNow()),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

/** Like `useUserQuery`, for data from the content tables only, which never change while the app runs. */
export function useContentQuery<Result>(
  key: QueryKey,
  read: (reader: SqlReader) => Promise<Result>,
): UseQueryResult<Result> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
  });
}

/** A read runs several statements. Once a commit has canceled it, the rest would only delay its successor. */
function createAbortableReader(reader: SqlReader, signal: AbortSignal): SqlReader {
  return {
    async queryRows(sql, parameters) {
      if (signal.aborted) throw new Error('The query was canceled');
      return reader.queryRows(sql, parameters);
    },
  };
}
