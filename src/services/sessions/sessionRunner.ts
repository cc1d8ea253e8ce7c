import type { StudySession } from '@/domain/records';
import { getTickDelayMs } from '@/domain/sessions/countdown';
import { reduceSession, type SessionEvent } from '@/domain/sessions/reducer';
import {
  createRunningSession,
  type RunningSession,
  type SessionPlan,
} from '@/domain/sessions/runningSession';
import { createSessionRecord } from '@/domain/sessions/sessionRecord';
import type { Services, Unsubscribe } from '@/services/device/services';
import { createObservable, type Observable } from '@/services/observable';

/** Bounds the focus time that a Strict session loses when the process dies without a background event. */
const CHECKPOINT_INTERVAL_MS = 10_000;

export interface RunnerState {
  session: RunningSession | null;
  /** True once an ended session is recorded, or discarded if it was cancelled. */
  isFinalized: boolean;
  hasSaveFailed: boolean;
  /** True while an ended session that could not be saved waits in memory, behind the other screens. */
  isSaveDeferred: boolean;
}

interface RunnerDependencies extends Pick<Services, 'clock' | 'appState' | 'createId'> {
  storedSession: RunningSession | null;
  persistSession: (session: RunningSession | null) => Promise<void>;
  saveRecord: (record: StudySession) => Promise<void>;
  /** Returns a function that stops the scheduling early. */
  scheduleAlerts: (session: RunningSession) => () => void;
}

const IDLE_STATE: RunnerState = {
  session: null,
  isFinalized: false,
  hasSaveFailed: false,
  isSaveDeferred: false,
};

/**
 * Runs the session reducer against the clock, storage and notifications. The state lives outside React, so
 * that a tick re-renders only the components whose selected value changed.
 */
export class SessionRunner {
  readonly state: Observable<RunnerState>;
  private tickTimeout: ReturnType<typeof setTimeout> | undefined;
  private stopScheduling: (() => void) | undefined;
  private checkpointAt = 0;
  private isFinalizing = false;

  constructor(private readonly dependencies: RunnerDependencies) {
    this.state = createObservable({ ...IDLE_STATE, session: dependencies.storedSession });
  }

  /** Resumes or finalises the stored session, and follows the app state until the returned function is called. */
  connect(): Unsubscribe {
    this.dispatchOrFinalize({ type: 'launch' });
    const unsubscribe = this.dependencies.appState.subscribe((isForeground) =>
      this.dispatchOrFinalize({ type: isForeground ? 'foreground' : 'background' }),
    );
    return () => {
      unsubscribe();
      clearTimeout(this.tickTimeout);
      // No alert may be scheduled after the account is erased.
      this.stopScheduling?.();
    };
  }

  /** Never replaces a session: a double tap starts one, and a deferred save is shown again. */
  start(plan: SessionPlan): void {
    if (this.state.get().session) return this.setState({ isSaveDeferred: false });
    const { createId, clock, scheduleAlerts } = this.dependencies;
    const session = createRunningSession(createId(), plan, clock.now());
    this.setSession(session);
    this.stopScheduling = scheduleAlerts(session);
    void this.save();
  }

  dispatch(event: SessionEvent): void {
    const previous = this.state.get().session;
    if (!previous || previous.end) return;
    const session = reduceSession(previous, event, this.dependencies.clock.now());
    this.setSession(session);

    // What a tick causes is already scheduled, and rescheduling could cancel the notification that is due now.
    const hasScheduleChanged = event.type !== 'tick' || session.clockOffsetMs !== previous.clockOffsetMs;
    if (hasScheduleChanged) this.stopScheduling = this.dependencies.scheduleAlerts(session);

    const hasTransitioned =
      session.end !== null ||
      session.phaseIndex !== previous.phaseIndex ||
      session.pausedAt !== previous.pausedAt;
    const isCheckpointDue =
      session.commitment === 'strict' && session.accountedAt - this.checkpointAt >= CHECKPOINT_INTERVAL_MS;
    if (hasScheduleChanged || hasTransitioned || isCheckpointDue) void this.save();
  }

  /** Persists the session and finalises it if it has ended. Reports a failure through `hasSaveFailed`. */
  async save(): Promise<void> {
    const { session, isFinalized } = this.state.get();
    if (!session || isFinalized || this.isFinalizing) return;
    const { persistSession, saveRecord } = this.dependencies;
    this.isFinalizing = session.end !== null;
    this.checkpointAt = session.accountedAt;
    try {
      // The ended state is stored before its record, so a kill at any step repeats the same record.
      await persistSession(session);
      if (session.end) {
        const record = createSessionRecord(session);
        if (record) await saveRecord(record);
        await persistSession(null);
        this.setState({ isFinalized: true });
      }
      this.setState({ hasSaveFailed: false, isSaveDeferred: false });
    } catch {
      this.setState({ hasSaveFailed: true });
    } finally {
      if (session.end) this.isFinalizing = false;
    }
  }

  /** Releases the run screen after a failed finalisation. Each change of app state then retries the save. */
  deferSave(): void {
    const { session, hasSaveFailed } = this.state.get();
    if (session?.end && hasSaveFailed) this.setState({ isSaveDeferred: true });
  }

  /** Forgets a finalised session, once the interface has left the run screen. */
  dismiss(): void {
    if (this.state.get().isFinalized) this.setState(IDLE_STATE);
  }

  private dispatchOrFinalize(event: SessionEvent): void {
    if (this.state.get().session?.end) void this.save();
    else this.dispatch(event);
  }

  private setSession(session: RunningSession): void {
    clearTimeout(this.tickTimeout);
    if (!session.end)
      this.tickTimeout = setTimeout(() => this.dispatch({ type: 'tick' }), getTickDelayMs(session));
    this.setState({ session });
  }

  private setState(changes: Partial<RunnerState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }
}
