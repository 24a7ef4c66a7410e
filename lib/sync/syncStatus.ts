import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { readDeviceState, type SyncMode } from '@/lib/database/deviceState';
import { formatCount } from '@/lib/text/numbers';
import type { SqlReader } from '@/services/database';

import { countOutboxEntries } from './outbox';
import type { SyncActivity } from './syncScheduler';

interface SyncSummary {
  /** Null until the account has been checked for the first time. */
  syncMode: SyncMode | null;
  lastSyncAgeMs: number | null;
  pendingCount: number;
}

export interface SyncStatus {
  state: 'synced' | 'syncing' | 'waiting' | 'off';
  title: string;
  subtitle?: string;
  footnote?: string;
}

const OFF_FOOTNOTES = {
  signedOut:
    'Your progress is saved on this device. To sync it, turn on iCloud for Deltos in system settings.',
  dataDeleted:
    'Your Deltos data was deleted from iCloud. Your progress is saved on this device, and Sync now uploads it again.',
};

export async function readSyncSummary(reader: SqlReader, now: Date): Promise<SyncSummary> {
  const lastSyncedAt = await readDeviceState(reader, 'lastSyncedAt');
  return {
    syncMode: await readDeviceState(reader, 'syncMode'),
    lastSyncAgeMs: lastSyncedAt === null ? null : now.getTime() - lastSyncedAt,
    pendingCount: await countOutboxEntries(reader),
  };
}

/** Returns what the iCloud row of Settings shows. */
export function describeSyncStatus(summary: SyncSummary, activity: SyncActivity): SyncStatus {
  const { syncMode, lastSyncAgeMs, pendingCount } = summary;
  if (syncMode === 'signedOut' || syncMode === 'dataDeleted') {
    return { state: 'off', title: 'Sync off', footnote: OFF_FOOTNOTES[syncMode] };
  }
  if (activity === 'syncing') return { state: 'syncing', title: 'Syncing…' };
  if (activity === 'idle' && pendingCount === 0 && lastSyncAgeMs !== null) {
    return { state: 'synced', title: `Synced ${formatAge(lastSyncAgeMs)}` };
  }
  return {
    state: 'waiting',
    title: pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : 'Waiting to sync',
    subtitle: lastSyncAgeMs === null ? 'Not synced yet' : `Last synced ${formatAge(lastSyncAgeMs)}`,
  };
}

function formatAge(ageMs: number): string {
  if (ageMs < millisecondsInMinute) return 'just now';
  return formatDistanceStrict(0, ageMs, { addSuffix: true, roundingMethod: 'trunc' });
}
