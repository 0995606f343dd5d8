// Bounds the wait for a service call.
import type { Clock } from './clock';

/** Resolves to null when `sendRequest` rejects or `timeoutMs` elapses first. */
export function callWithTimeout<Result>(
  clock: Pick<Clock, 'startTimer'>,
  timeoutMs: number,
  sendRequest: () => Promise<Result>,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(() => resolve(null), timeoutMs);
    sendRequest()
      .then(resolve, () => resolve(null))
      .finally(cancelTimer);
  });
}
