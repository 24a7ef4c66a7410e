import type { CloudRecord, ICloudClient, SaveFailure } from '@/modules/icloud-sync/types';

import { isLaterVersion, type PushFailure } from '../sync';
import { convertCloudError, hasErrorCode, unwrapResult } from './cloudErrors';

const MAX_SAVE_ATTEMPT_COUNT = 3;

/**
 * Saves `records` by compare-and-swap, so that an earlier version never replaces a later one.
 * The first attempt creates each record. For one that exists, CloudKit returns its own version,
 * and the next attempt replaces exactly that version if it is earlier.
 */
export async function saveZoneRecords(
  client: ICloudClient,
  records: CloudRecord[],
  attemptNumber = 1,
): Promise<PushFailure[]> {
  if (records.length === 0) return [];
  const saveFailures = await saveBatch(client, records);
  const errorsByName = new Map(saveFailures.map(({ name, error }) => [name, error]));
  const failures: PushFailure[] = [];
  const replacements: CloudRecord[] = [];

  for (const record of records) {
    const error = errorsByName.get(record.name);
    if (!error) continue;
    const { serverRecord } = error;
    if (serverRecord && !isLaterVersion(record, serverRecord)) continue;

    if (serverRecord && attemptNumber < MAX_SAVE_ATTEMPT_COUNT) {
      replacements.push({ ...record, systemFields: serverRecord.systemFields });
    } else {
      failures.push({ name: record.name, error: convertCloudError(error) });
    }
  }
  return [...failures, ...(await saveZoneRecords(client, replacements, attemptNumber + 1))];
}

/** CloudKit's request limits are not fixed, so a batch that exceeds them is halved. */
async function saveBatch(client: ICloudClient, records: CloudRecord[]): Promise<SaveFailure[]> {
  const result = await client.saveRecords(records);
  if (!hasErrorCode(result, 'limitExceeded') || records.length === 1) return unwrapResult(result);

  const middleIndex = Math.ceil(records.length / 2);
  return [
    ...(await saveBatch(client, records.slice(0, middleIndex))),
    ...(await saveBatch(client, records.slice(middleIndex))),
  ];
}
