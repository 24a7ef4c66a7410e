/** One synced value. A store treats `payload` as opaque text. */
export interface SyncRecord {
  /** The record type and key, joined by a period: `setting.newPerDay`. */
  name: string;
  updatedAt: number;
  payload: string;
}

type SyncStoreStatus = { state: 'off' } | { state: 'on'; accountId: string };

export interface PullOptions {
  /** Starts an empty store if the learner deleted the app's iCloud data, instead of rejecting. */
  shouldRecreateDeletedData: boolean;
}

export interface PullPage {
  /** The last page of each pull also holds every setting and deck filter, changed or not. */
  records: SyncRecord[];
  changeToken: string;
  hasMore: boolean;
}

export interface PushFailure {
  name: string;
  error: SyncError;
}

/** The learner's remote copy. Each call may reject, usually with a `SyncError`. */
export interface SyncStore {
  getStatus(): Promise<SyncStoreStatus>;
  /** Returns one page of the records changed since `changeToken`, or of all records if it is null. */
  pullRecords(changeToken: string | null, options?: PullOptions): Promise<PullPage>;
  /** Stores each record unless the stored version is later. Returns the records to push again. */
  pushRecords(records: SyncRecord[]): Promise<PushFailure[]>;
  /** Calls `listener` when the account or a remote setting changes. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}

/**
 * - `tokenInvalid`: the change token expired, or the store that issued it no longer exists.
 * - `dataDeleted`: the learner deleted the app's iCloud data.
 * - `transient`: any other failure. The same call may succeed later.
 */
export type SyncErrorKind = 'tokenInvalid' | 'dataDeleted' | 'transient';

export class SyncError extends Error {
  readonly kind: SyncErrorKind;
  /** The minimum delay that the server requested before the next call, or 0. */
  readonly retryAfterMs: number;

  constructor(kind: SyncErrorKind, message: string, retryAfterMs = 0) {
    super(message);
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Last writer wins. Equal times are ordered by payload, so that every device picks the same version. */
export function isLaterVersion(record: SyncRecord, otherRecord: SyncRecord): boolean {
  if (record.updatedAt !== otherRecord.updatedAt) return record.updatedAt > otherRecord.updatedAt;
  return record.payload > otherRecord.payload;
}
