import { loadDefinitions } from '../../dictionaries/loadDefinitions';
import type { LexiconEntry } from '../../types';
import { serveBackgroundTask } from '../backgroundTask';

export interface DefinitionsTaskInput {
  entries: LexiconEntry[];
  isRelease: boolean;
  /** Part of the cache key, so that the task runs again when a mirror appears. */
  hasMirror: boolean;
}

serveBackgroundTask(({ entries, isRelease }: DefinitionsTaskInput) =>
  loadDefinitions(entries, { isRelease }),
);
