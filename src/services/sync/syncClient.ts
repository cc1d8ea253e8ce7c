import { ApiError } from '@/services/api/apiError';
import type { Services, Unsubscribe } from '@/services/device/services';
import { createObservable } from '@/services/observable';

import { getRetryDelayMs } from './backoff';
import type { SyncDependencies } from './changes';
import { runSyncCycle } from './cycle';
import { subscribeToLiveUpdates, type Signal } from './liveUpdates';

/** Groups a burst of edits into one push. */
const EDIT_DELAY_MS = 500;

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Device time of the last successful cycle since the launch. */
  lastSyncedAt: number | null;
  /** Why the last cycle failed, or null if it succeeded. */
  failure: 'server' | 'recordLimit' | 'device' | null;
}

interface SyncClientOptions extends SyncDependencies {
  services: Pick<Services, 'apiUrl' | 'createWebSocket' | 'network' | 'appState'>;
  token: string;
  /** Called when data that is fetched outside the sync protocol may have changed. */
  onRefresh: () => void;
}

function classifyFailure(apiError: ApiError | null): SyncStatus['failure'] {
  if (!apiError) return 'device';
  return apiError.code === 'limit_exceeded' ? 'recordLimit' : 'server';
}

/** Decides when to synchronise, and runs one cycle at a time. */
export class SyncClient {
  readonly status = createObservable<SyncStatus>({
    isOnline: true,
    isSyncing: false,
    lastSyncedAt: null,
    failure: null,
  });
  readonly completedCycleCount = createObservable(0);
  private subscriptions: Unsubscribe[] = [];
  private closeSocket: Unsubscribe | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastCycle: Promise<void> = Promise.resolve();
  private queuedCycle: Promise<void> | undefined;
  private failureCount = 0;
  private isForeground = true;
  private isStarted = false;

  constructor(private readonly options: SyncClientOptions) {}

  start(): void {
    const { services, store } = this.options;
    this.subscriptions = [
      store.editCount.subscribe(() => this.scheduleUnlessBackingOff()),
      store.subscribe(() => {
        if (store.listRecordsToRefetch().length > 0) this.scheduleUnlessBackingOff();
      }),
      services.network.subscribe((isOnline) => {
        if (isOnline === this.status.get().isOnline) return;
        this.updateStatus({ isOnline });
        if (this.isStarted) this.handleEnvironmentChange();
      }),
      services.appState.subscribe((isForeground) => {
        this.isForeground = isForeground;
        // Timers stop in the background, so the last edits are sent now.
        if (!isForeground && store.listPendingRecords().length > 0) void this.syncNow();
        this.handleEnvironmentChange();
      }),
    ];
    this.isStarted = true;
    this.updateSocket();
    // The first cycle runs even when the device reports no network, since that report can be wrong.
    void this.refresh();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.timer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.updateSocket();
  }

  /** Resolves when a cycle that began after this call has ended. A failure is reported in `status`. */
  syncNow(): Promise<void> {
    this.queuedCycle ??= this.lastCycle = this.lastCycle.then(() => {
      this.queuedCycle = undefined;
      return this.runCycle();
    });
    return this.queuedCycle;
  }

  /** Synchronises, and also fetches again the server data that is outside the sync protocol. */
  refresh(): Promise<void> {
    this.options.onRefresh();
    return this.syncNow();
  }

  private async runCycle(): Promise<void> {
    if (!this.isStarted) return;
    clearTimeout(this.timer);
    this.updateStatus({ isSyncing: true });
    try {
      await runSyncCycle(this.options);
    } catch (error) {
      const apiError = error instanceof ApiError ? error : null;
      const retryAfterMs = (apiError?.retryAfterSeconds ?? 0) * 1000;
      this.schedule(Math.max(getRetryDelayMs(++this.failureCount), retryAfterMs));
      this.updateStatus({ isSyncing: false, failure: classifyFailure(apiError) });
      return;
    }
    const hasPendingRecords = this.options.store.listPendingRecords().length > 0;
    this.failureCount = hasPendingRecords ? this.failureCount + 1 : 0;
    if (hasPendingRecords) this.schedule(getRetryDelayMs(this.failureCount));
    this.updateStatus({ isSyncing: false, lastSyncedAt: this.options.clock.now(), failure: null });
    this.completedCycleCount.set(this.completedCycleCount.get() + 1);
  }

  private handleEnvironmentChange(): void {
    this.updateSocket();
    if (this.isForeground && this.status.get().isOnline) void this.refresh();
  }

  private updateSocket(): void {
    this.closeSocket?.();
    const { services, token } = this.options;
    const isNeeded = this.isStarted && this.isForeground && this.status.get().isOnline;
    this.closeSocket = isNeeded ? subscribeToLiveUpdates(services, token, this.handleSignal) : undefined;
  }

  private readonly handleSignal = (type: Signal['type'] | undefined): void => {
    const isAboutRecordsOnly = type === 'ready' || type === 'records_changed';
    void (isAboutRecordsOnly ? this.syncNow() : this.refresh());
  };

  private scheduleUnlessBackingOff(): void {
    const { failure } = this.status.get();
    // A full account still accepts edits and deletions.
    if (failure === null || failure === 'recordLimit') this.schedule(EDIT_DELAY_MS);
  }

  private schedule(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private updateStatus(fields: Partial<SyncStatus>): void {
    this.status.set({ ...this.status.get(), ...fields });
  }
}
