// Wall-clock time, monotonic time and timers.

export interface Clock {
  /** Wall-clock time, which the user can move either way. */
  getEpochMs(): number;
  /** Milliseconds from an arbitrary origin, unaffected by wall-clock changes. */
  getMonotonicMs(): number;
  /** The device's offset east of UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
  /** Runs `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
