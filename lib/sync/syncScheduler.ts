import { createStore } from 'zustand/vanilla';

import { SyncError } from '@/services/sync';

import { countOutboxEntries } from './outbox';
import { runSync, type SyncTrigger } from './runSync';
import type { SyncContext } from './syncContext';

/** Commits within this interval share one push, which starts after the next card has rendered. */
const PUSH_DELAY_MS = 1500;
const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 15 * 60_000;

/** `backingOff` means that the last sync failed and a retry is scheduled. */
export type SyncActivity = 'idle' | 'syncing' | 'backingOff';

type Timer = ReturnType<typeof setTimeout>;

/** Decides when `runSync` runs. It runs one sync at a time, and retries a failed one silently. */
export class SyncScheduler {
  readonly activityStore = createStore<SyncActivity>(() => 'idle');

  private readonly context: SyncContext;
  private isStarted = false;
  private queuedTrigger: SyncTrigger | null = null;
  private backoffMs = INITIAL_BACKOFF_MS;
  /** True if the last sync failed with a retry-after interval. */
  private isThrottled = false;
  private pushTimer: Timer | undefined;
  private retryTimer: Timer | undefined;

  constructor(context: SyncContext) {
    this.context = context;
  }

  /** Syncs now, and after each local write, reconnect and account change. Returns the function that stops. */
  startScheduling(): () => void {
    const { database, services } = this.context;
    const unsubscribeFunctions = [
      database.subscribeToCommits(() => this.schedulePush()),
      services.network.subscribeToReconnects(() => this.requestSync('automatic')),
      services.syncStore.subscribeToChanges(() => this.requestSync('automatic')),
    ];
    this.isStarted = true;
    this.isThrottled = false;
    this.requestSync('automatic');

    return () => {
      this.isStarted = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(this.retryTimer);
      clearTimeout(this.pushTimer);
      this.pushTimer = undefined;
    };
  }

  /** Starts a sync, or queues one after the running sync. Only `manual` overrides a retry-after interval. */
  requestSync(trigger: SyncTrigger): void {
    if (!this.isStarted || (this.isThrottled && trigger === 'automatic')) return;
    if (this.activityStore.getState() !== 'syncing') void this.attemptSync(trigger);
    else if (this.queuedTrigger !== 'manual') this.queuedTrigger = trigger;
  }

  private async attemptSync(trigger: SyncTrigger): Promise<void> {
    clearTimeout(this.retryTimer);
    this.isThrottled = false;
    this.activityStore.setState('syncing');
    try {
      await runSync(this.context, trigger);
      this.backoffMs = INITIAL_BACKOFF_MS;
      this.activityStore.setState('idle');
    } catch (error) {
      this.scheduleRetry(error instanceof SyncError ? error.retryAfterMs : 0);
      this.activityStore.setState('backingOff');
    }

    const { queuedTrigger } = this;
    this.queuedTrigger = null;
    if (queuedTrigger) this.requestSync(queuedTrigger);
  }

  private scheduleRetry(retryAfterMs: number): void {
    if (!this.isStarted) return;
    const delayMs = Math.max(this.backoffMs, retryAfterMs);
    this.isThrottled = retryAfterMs > 0;
    this.backoffMs = Math.min(this.backoffMs * 2, MAX_BACKOFF_MS);
    this.retryTimer = setTimeout(() => void this.attemptSync('automatic'), delayMs);
  }

  private schedulePush(): void {
    this.pushTimer ??= setTimeout(() => {
      this.pushTimer = undefined;
      void this.syncQueuedRecords();
    }, PUSH_DELAY_MS);
  }

  /** A sync commits too, so a commit leads to another sync only if the outbox has entries. */
  private async syncQueuedRecords(): Promise<void> {
    // If the read fails, the entries stay queued for the next trigger.
    const entryCount = await countOutboxEntries(this.context.database).catch(() => 0);
    const isBackingOff = this.activityStore.getState() === 'backingOff';
    if (entryCount > 0 && !isBackingOff) this.requestSync('automatic');
  }
}
