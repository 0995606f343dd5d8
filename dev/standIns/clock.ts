// A clock that can be set, stopped, accelerated and moved to another time zone.
import { getZoneOffsetMinutes } from '../../src/prayer/calendar';
import type { Clock } from '../../src/services/clock';
import { createObservableState, type ObservableState } from './observableState';

interface ClockState {
  /** The simulated wall-clock time at `anchorRealEpochMs`. */
  anchorEpochMs: number;
  /** The real time of the last adjustment. */
  anchorRealEpochMs: number;
  /** Simulated milliseconds per real millisecond. At 0, no real timer runs. */
  speed: number;
  /** IANA time zone id. */
  timeZone: string;
}

export interface ClockOptions extends Pick<ClockState, 'speed' | 'timeZone'> {
  epochMs: number;
}

interface Timer {
  dueMonotonicMs: number;
  callback: () => void;
}

export interface SimulatedClock extends Clock {
  state: ObservableState<ClockState>;
  /** Moves only the wall clock, as a change in the phone's settings does. No timer fires. */
  setEpochMs(epochMs: number): void;
  setSpeed(speed: number): void;
  setTimeZone(timeZone: string): void;
  /** Advances wall-clock and monotonic time, and synchronously fires each timer at its due time. */
  advanceTime(durationMs: number): void;
  /** Like `advanceTime`, but lets pending promises settle after each timer. */
  advanceTimeAsync(durationMs: number): Promise<void>;
}

/** `setTimeout` fires at once when its delay exceeds a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export function createSimulatedClock({ epochMs, ...options }: ClockOptions): SimulatedClock {
  const state = createObservableState<ClockState>({
    ...options,
    anchorEpochMs: epochMs,
    anchorRealEpochMs: Date.now(),
  });
  let monotonicAnchor = { simulatedMs: 0, realMs: performance.now() };
  /** Sorted by due time. */
  let timers: Timer[] = [];
  let realTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function getEpochMs(): number {
    const { anchorEpochMs, anchorRealEpochMs, speed } = state.getSnapshot();
    return Math.round(anchorEpochMs + (Date.now() - anchorRealEpochMs) * speed);
  }

  function getMonotonicMs(): number {
    const realElapsedMs = performance.now() - monotonicAnchor.realMs;
    return monotonicAnchor.simulatedMs + realElapsedMs * state.getSnapshot().speed;
  }

  function getNextDueMs(): number {
    return timers[0]?.dueMonotonicMs ?? Infinity;
  }

  function scheduleRealTimeout(): void {
    clearTimeout(realTimeoutId);
    const { speed } = state.getSnapshot();
    if (speed === 0 || timers.length === 0) return;
    const realDelayMs = Math.max(0, Math.ceil((getNextDueMs() - getMonotonicMs()) / speed));
    realTimeoutId = setTimeout(
      () => runTimersUntil(getMonotonicMs()),
      Math.min(realDelayMs, MAX_TIMEOUT_MS),
    );
  }

  function moveTimeForward(targetMonotonicMs: number): void {
    const skippedMs = targetMonotonicMs - getMonotonicMs();
    if (skippedMs <= 0) return;
    monotonicAnchor.simulatedMs += skippedMs;
    state.updateFields({ anchorEpochMs: state.getSnapshot().anchorEpochMs + skippedMs });
  }

  function runNextTimer(): void {
    moveTimeForward(getNextDueMs());
    timers.shift()?.callback();
  }

  function runTimersUntil(targetMonotonicMs: number): void {
    try {
      while (getNextDueMs() <= targetMonotonicMs) runNextTimer();
      moveTimeForward(targetMonotonicMs);
    } finally {
      scheduleRealTimeout();
    }
  }

  return {
    state,
    getEpochMs,
    getMonotonicMs,
    getTimeZone: () => state.getSnapshot().timeZone,
    getUtcOffsetMinutes: (instantMs) =>
      getZoneOffsetMinutes(instantMs, state.getSnapshot().timeZone),
    startTimer(callback, delayMs) {
      const timer = { dueMonotonicMs: getMonotonicMs() + delayMs, callback };
      timers = [...timers, timer].sort((a, b) => a.dueMonotonicMs - b.dueMonotonicMs);
      scheduleRealTimeout();
      return () => {
        timers = timers.filter((otherTimer) => otherTimer !== timer);
        scheduleRealTimeout();
      };
    },
    setEpochMs: (anchorEpochMs) =>
      state.updateFields({ anchorEpochMs, anchorRealEpochMs: Date.now() }),
    setSpeed(speed) {
      monotonicAnchor = { simulatedMs: getMonotonicMs(), realMs: performance.now() };
      state.updateFields({ speed, anchorEpochMs: getEpochMs(), anchorRealEpochMs: Date.now() });
      scheduleRealTimeout();
    },
    setTimeZone: (timeZone) => state.updateFields({ timeZone }),
    advanceTime: (durationMs) => runTimersUntil(getMonotonicMs() + durationMs),
    async advanceTimeAsync(durationMs) {
      const targetMonotonicMs = getMonotonicMs() + durationMs;
      await flushPromises();
      while (getNextDueMs() <= targetMonotonicMs) {
        runNextTimer();
        await flushPromises();
      }
      runTimersUntil(targetMonotonicMs);
    },
  };
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves after `delayMs` on `clock`. */
export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(resolve, delayMs));
}
