import type { CloudError, CloudErrorCode, CloudResult } from '@/modules/icloud-sync/types';

import { SyncError, type SyncErrorKind } from '../sync';

const ERROR_KINDS: Record<CloudErrorCode, SyncErrorKind> = {
  changeTokenExpired: 'tokenInvalid',
  zoneNotFound: 'tokenInvalid',
  userDeletedZone: 'dataDeleted',
  limitExceeded: 'transient',
  serverRecordChanged: 'transient',
  other: 'transient',
};

export function convertCloudError({ code, message, retryAfterSeconds = 0 }: CloudError): SyncError {
  return new SyncError(ERROR_KINDS[code], `CloudKit ${code}: ${message}`, retryAfterSeconds * 1000);
}

/** Returns the value of `result`, or throws its error as a `SyncError`. */
export function unwrapResult<Value>(result: CloudResult<Value>): Value {
  if ('error' in result) throw convertCloudError(result.error);
  return result.value;
}

export function hasErrorCode(result: CloudResult<unknown>, code: CloudErrorCode): boolean {
  return 'error' in result && result.error.code === code;
}
