import type { Database } from '@/lib/database/database';
import type { Services } from '@/services/services';

export interface SyncContext {
  database: Database;
  services: Pick<Services, 'syncStore' | 'network' | 'appVersion' | 'getNow'>;
  /** Called after a pull has committed a changed setting. */
  onSettingsPulled: () => Promise<void>;
}
