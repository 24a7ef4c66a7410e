import type {
  CloudError,
  CloudErrorCode,
  CloudRecord,
  CloudResult,
  SaveFailure,
  ZoneChanges,
} from '@/modules/icloud-sync/types';

interface StoredRecord {
  record: CloudRecord;
  /** The index of the record's last save in `changedNames`. It is also the record's change tag. */
  changeIndex: number;
}

/** The server side of one iCloud account, in memory: a CloudKit zone and a key-value store. */
export class FakeICloudAccount {
  readonly accountId: string;
  readonly keyValueRecords = new Map<string, CloudRecord>();
  maxPageSize = 200;
  maxBatchSize = 400;
  /** Returns the error with which the save of one record fails, or null. */
  getSaveError: (record: CloudRecord) => CloudError | null = () => null;

  private zoneErrorCode: CloudErrorCode | null = 'zoneNotFound';
  private tokenGeneration = 0;
  private readonly storedRecords = new Map<string, StoredRecord>();
  private changedNames: string[] = [];

  constructor(accountId = '_account1') {
    this.accountId = accountId;
  }

  listZoneRecords(): CloudRecord[] {
    return [...this.storedRecords.values()].map(({ record }) => record);
  }

  expireChangeTokens(): void {
    this.tokenGeneration += 1;
  }

  /** Requests fail with `errorCode` until the zone is created again. */
  deleteZone(errorCode: 'userDeletedZone' | 'zoneNotFound'): void {
    this.zoneErrorCode = errorCode;
    this.storedRecords.clear();
    this.changedNames = [];
    this.expireChangeTokens();
  }

  createZone(): CloudResult<true> {
    this.zoneErrorCode = null;
    return { value: true };
  }

  /** As in CloudKit, a page may be short or empty although more changes follow. */
  fetchZoneChanges(changeToken: string | null, limit: number): CloudResult<ZoneChanges> {
    if (this.zoneErrorCode) return { error: createCloudError(this.zoneErrorCode) };
    const tokenPrefix = `${this.accountId}/${this.tokenGeneration}/`;
    if (changeToken !== null && !changeToken.startsWith(tokenPrefix)) {
      return { error: createCloudError('changeTokenExpired') };
    }

    const startIndex = changeToken === null ? 0 : Number(changeToken.slice(tokenPrefix.length));
    const pageSize = Math.min(limit, this.maxPageSize);
    const names = this.changedNames.slice(startIndex, startIndex + pageSize);
    const records = names.flatMap((name, offset) => {
      const stored = this.storedRecords.get(name);
      return stored?.changeIndex === startIndex + offset ? [stored.record] : [];
    });
    const endIndex = startIndex + names.length;
    const moreComing = endIndex < this.changedNames.length;
    return { value: { records, changeToken: `${tokenPrefix}${endIndex}`, moreComing } };
  }

  saveRecords(records: CloudRecord[]): CloudResult<SaveFailure[]> {
    if (records.length > this.maxBatchSize) return { error: createCloudError('limitExceeded') };
    const failures = records.flatMap((record) => {
      const error = this.getSaveError(record) ?? this.saveRecord(record);
      return error ? [{ name: record.name, error }] : [];
    });
    return { value: failures };
  }

  /** Applies the save policy `ifServerRecordUnchanged`. */
  private saveRecord({ systemFields, ...record }: CloudRecord): CloudError | null {
    if (this.zoneErrorCode) return createCloudError(this.zoneErrorCode);
    const stored = this.storedRecords.get(record.name);
    if (stored && systemFields !== String(stored.changeIndex)) {
      const serverRecord = { ...stored.record, systemFields: String(stored.changeIndex) };
      return { ...createCloudError('serverRecordChanged'), serverRecord };
    }
    this.storedRecords.set(record.name, { record, changeIndex: this.changedNames.length });
    this.changedNames.push(record.name);
    return null;
  }
}

function createCloudError(code: CloudErrorCode): CloudError {
  return { code, message: 'Reported by FakeICloudAccount' };
}
