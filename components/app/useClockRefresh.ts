import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { invalidateUserQueries } from '@/stores/appRuntime';

/** Refreshes due counts at the start of each minute, which includes 04:00, and on foreground. */
export function useClockRefresh(): void {
  const { queryClient, services } = useRuntime();

  useForegroundEffect(() => invalidateUserQueries(queryClient));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      const delayMs = millisecondsInMinute - (services.getNow().getTime() % millisecondsInMinute);
      timer = setTimeout(() => {
        invalidateUserQueries(queryClient);
        scheduleRefresh();
      }, delayMs);
    }
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [queryClient, services]);
}
