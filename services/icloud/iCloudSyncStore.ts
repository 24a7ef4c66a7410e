import type { ICloudClient, ZoneChanges } from '@/modules/icloud-sync/types';

import { isLaterVersion, type PullOptions, type SyncRecord, type SyncStore } from '../sync';
import { hasErrorCode, unwrapResult } from './cloudErrors';
import { saveZoneRecords } from './saveZoneRecords';

const PULL_PAGE_SIZE = 200;
const KEY_VALUE_NAME_PREFIXES = ['setting.', 'deckFilter.'];

/** Keeps settings and deck filters in the key-value store, and all other records in a CloudKit zone. */
export function createICloudSyncStore(client: ICloudClient): SyncStore {
  return {
    async getStatus() {
      const { accountId } = unwrapResult(await client.fetchAccount());
      return accountId === undefined ? { state: 'off' } : { state: 'on', accountId };
    },

    async pullRecords(changeToken, options) {
      const changes = await fetchChanges(client, changeToken, options);
      const keyValueRecords = changes.moreComing ? [] : await client.readKeyValueRecords();
      return {
        records: [...changes.records, ...keyValueRecords],
        changeToken: changes.changeToken,
        hasMore: changes.moreComing,
      };
    },

    async pushRecords(records) {
      const zoneRecords = records.filter((record) => !isKeyValueRecord(record));
      await saveKeyValueRecords(client, records.filter(isKeyValueRecord));
      return saveZoneRecords(client, zoneRecords);
    },

    subscribeToChanges(listener) {
      const subscription = client.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}

function isKeyValueRecord({ name }: SyncRecord): boolean {
  return KEY_VALUE_NAME_PREFIXES.some((prefix) => name.startsWith(prefix));
}

/** Only a pull without `changeToken` creates the zone, because its caller then pushes every record. */
async function fetchChanges(
  client: ICloudClient,
  changeToken: string | null,
  options?: PullOptions,
): Promise<ZoneChanges> {
  const result = await client.fetchZoneChanges(changeToken, PULL_PAGE_SIZE);
  const needsZone =
    hasErrorCode(result, 'zoneNotFound') ||
    (hasErrorCode(result, 'userDeletedZone') && options?.shouldRecreateDeletedData);
  if (!needsZone || changeToken !== null) return unwrapResult(result);

  unwrapResult(await client.createZone());
  return unwrapResult(await client.fetchZoneChanges(null, PULL_PAGE_SIZE));
}

/** The key-value store keeps the last upload, whatever its `updatedAt`, so the versions are compared here. */
async function saveKeyValueRecords(client: ICloudClient, records: SyncRecord[]): Promise<void> {
  if (records.length === 0) return;
  const storedRecords = await client.readKeyValueRecords();
  const laterRecords = records.filter((record) => {
    const storedRecord = storedRecords.find(({ name }) => name === record.name);
    return !storedRecord || isLaterVersion(record, storedRecord);
  });
  await client.writeKeyValueRecords(laterRecords);
}
