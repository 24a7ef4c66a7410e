import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';

/** Syncs on launch and on foreground, and runs the scheduler while the app is mounted. */
export function useAutomaticSync(): void {
  const { syncScheduler } = useRuntime();
  useEffect(() => syncScheduler.startScheduling(), [syncScheduler]);
  useForegroundEffect(() => syncScheduler.requestSync('automatic'));
}
