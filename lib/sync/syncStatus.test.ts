import { describeSyncStatus } from './syncStatus';

const SUMMARY = { syncMode: 'on', lastSyncAgeMs: 170_000, pendingCount: 0 };

it.each([
  [{}, 'idle', { title: 'Synced 2 minutes ago' }],
  [{ lastSyncAgeMs: 59_000 }, 'idle', { title: 'Synced just now' }],
  [{ lastSyncAgeMs: -600_000 }, 'idle', { title: 'Synced just now' }],
  [{}, 'syncing', { title: 'Syncing…' }],
  [{}, 'backingOff', { title: 'Waiting to sync', subtitle: 'Last synced 2 minutes ago' }],
  [{ pendingCount: 1 }, 'idle', { title: '1 change waiting' }],
  [
    { pendingCount: 1200, lastSyncAgeMs: null },
    'backingOff',
    { title: '1,200 changes waiting', subtitle: 'Not synced yet' },
  ],
  [{ syncMode: 'signedOut', pendingCount: 2 }, 'syncing', { title: 'Sync off' }],
  [{ syncMode: 'dataDeleted' }, 'idle', { title: 'Sync off' }],
])('describes %j while %s as %j', (changes, activity, expectedStatus) => {
  expect(describeSyncStatus({ ...SUMMARY, ...changes }, activity)).toMatchObject(expectedStatus);
});
