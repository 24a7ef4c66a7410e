import type {
  CloudAccount,
  CloudError,
  CloudRecord,
  CloudResult,
  ICloudClient,
  SaveFailure,
  ZoneChanges,
} from '@/modules/icloud-sync/types';
import { createICloudSyncStore } from '@/services/icloud/iCloudSyncStore';
import type { Services } from '@/services/services';

import { FakeICloudAccount } from './fakeICloudAccount';
import { FakeNetworkMonitor } from './fakeNetworkMonitor';

/** `off` is signed out, `slow` delays each CloudKit request, and `refuse` fails each one. */
export const FAKE_SYNC_MODES = ['on', 'off', 'slow', 'refuse'] as const;
type FakeSyncMode = (typeof FAKE_SYNC_MODES)[number];

const SLOW_REQUEST_DURATION_MS = 5000;
const OFFLINE_ERROR: CloudError = { code: 'other', message: 'networkUnavailable' };
const REFUSAL_ERROR: CloudError = {
  code: 'other',
  message: 'requestRateLimited',
  retryAfterSeconds: 30,
};

/** Replaces the Swift module on one device. Devices that share `account` sync with each other. */
export class FakeICloudClient implements ICloudClient {
  mode: FakeSyncMode;
  account: FakeICloudAccount;
  readonly network = new FakeNetworkMonitor();
  /** Downloaded by `fetchAccount` only, so that it can be out of date, as it can on iOS. */
  private keyValueCache = new Map<string, CloudRecord>();
  private readonly changeListeners = new Set<() => void>();

  constructor(mode: FakeSyncMode, account = new FakeICloudAccount()) {
    this.mode = mode;
    this.account = account;
  }

  switchAccount(account: FakeICloudAccount): void {
    this.account = account;
    this.keyValueCache.clear();
    this.changeListeners.forEach((listener) => listener());
  }

  async fetchAccount(): Promise<CloudResult<CloudAccount>> {
    if (this.mode === 'off') return { value: {} };
    if (this.isServerReachable()) this.keyValueCache = new Map(this.account.keyValueRecords);
    return { value: { accountId: this.account.accountId } };
  }

  createZone(): Promise<CloudResult<true>> {
    return this.sendRequest(() => this.account.createZone());
  }

  fetchZoneChanges(changeToken: string | null, limit: number): Promise<CloudResult<ZoneChanges>> {
    return this.sendRequest(() => this.account.fetchZoneChanges(changeToken, limit));
  }

  saveRecords(records: CloudRecord[]): Promise<CloudResult<SaveFailure[]>> {
    return this.sendRequest(() => this.account.saveRecords(records));
  }

  async readKeyValueRecords(): Promise<CloudRecord[]> {
    return [...this.keyValueCache.values()];
  }

  /** The last upload wins. An offline write is lost, like one that iOS discards before its first download. */
  async writeKeyValueRecords(records: CloudRecord[]): Promise<void> {
    for (const record of records) {
      this.keyValueCache.set(record.name, record);
      if (this.isServerReachable()) this.account.keyValueRecords.set(record.name, record);
    }
  }

  addListener(_eventName: 'onChange', listener: () => void): { remove(): void } {
    this.changeListeners.add(listener);
    return { remove: () => this.changeListeners.delete(listener) };
  }

  private isServerReachable(): boolean {
    return this.network.isConnected && this.mode !== 'off';
  }

  private async sendRequest<Value>(
    handleRequest: () => CloudResult<Value>,
  ): Promise<CloudResult<Value>> {
    if (this.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_REQUEST_DURATION_MS));
    }
    if (!this.isServerReachable()) return { error: OFFLINE_ERROR };
    return this.mode === 'refuse' ? { error: REFUSAL_ERROR } : handleRequest();
  }
}

/** The fake store is the production `SyncStore` over `client`, so only the Swift code is replaced. */
export function createFakeSyncServices(
  client: FakeICloudClient,
): Pick<Services, 'syncStore' | 'network' | 'appVersion'> {
  return { syncStore: createICloudSyncStore(client), network: client.network, appVersion: '1' };
}
