// Subscribes components to the stand-ins.
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { SimulatedClock } from '../standIns/clock';
import type { ObservableState } from '../standIns/observableState';

const CLOCK_POLL_INTERVAL_MS = 1000;

export function useObservableState<State>(state: ObservableState<State>): State {
  return useSyncExternalStore(state.addChangeListener, state.getSnapshot);
}

/** The simulated time, refreshed every real second and after each adjustment. */
export function useEpochMs(clock: SimulatedClock): number {
  const [epochMs, setEpochMs] = useState(clock.getEpochMs);

  useEffect(() => {
    const readClock = () => setEpochMs(clock.getEpochMs());
    const intervalId = setInterval(readClock, CLOCK_POLL_INTERVAL_MS);
    const removeListener = clock.state.addChangeListener(readClock);
    return () => {
      clearInterval(intervalId);
      removeListener();
    };
  }, [clock]);

  return epochMs;
}
