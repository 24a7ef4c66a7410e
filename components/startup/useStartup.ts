import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ProgressListener } from '@/lib/contentInstall/copyBundledContent';
import { prepareContent, restorePreviousContent } from '@/lib/contentInstall/prepareContent';
import { migrateDatabase } from '@/lib/database/migrateDatabase';
import type { AppRuntime } from '@/stores/appRuntime';

type StartupState =
  | { phase: 'opening' }
  | { phase: 'installing'; fraction: number }
  | { phase: 'userDatabaseFailed' }
  | { phase: 'contentFailed'; hasPreviousContent: boolean }
  | { phase: 'ready' };

export interface Startup {
  state: StartupState;
  retryStartup: () => void;
  continueWithPreviousContent: () => void;
}

export function useStartup(): Startup {
  const runtime = useRuntime();
  const [state, setState] = useState<StartupState>({ phase: 'opening' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    void runStartup(runtime, (fraction) => setState({ phase: 'installing', fraction })).then(
      setState,
    );
  }, [runtime, attemptNumber]);

  return {
    state,
    retryStartup() {
      setState({ phase: 'installing', fraction: 0 });
      setAttemptNumber(attemptNumber + 1);
    },
    continueWithPreviousContent: () => setState({ phase: 'ready' }),
  };
}

async function runStartup(
  { database, services, settingsStore }: AppRuntime,
  onProgress: ProgressListener,
): Promise<StartupState> {
  try {
    await migrateDatabase(database);
    await settingsStore.getState().loadSettings();
  } catch {
    return { phase: 'userDatabaseFailed' };
  }

  try {
    await prepareContent(database, services, onProgress);
    return { phase: 'ready' };
  } catch {
    const hasPreviousContent = await restorePreviousContent(database, services.contentFiles).catch(
      () => false,
    );
    return { phase: 'contentFailed', hasPreviousContent };
  }
}
