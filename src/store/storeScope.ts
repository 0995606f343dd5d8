// Ties the store's timers and listeners to its lifetime, so that stopping the store ends them all.
import type { Services } from '../services/services';

type Cleanup = () => void;

export interface StoreScope {
  /** The injected services, with scoped timers and listeners. */
  services: Services;
  isActive(): boolean;
  /** Runs `cleanup` on deactivation. Returns a function that runs it earlier. */
  addCleanup(cleanup: Cleanup): Cleanup;
  /** Returns the function that deactivates the scope. */
  activateScope(): Cleanup;
}

export function createStoreScope(services: Services): StoreScope {
  const { clock, lifecycle } = services;
  const cleanups = new Set<Cleanup>();
  let isActive = false;

  function addCleanup(cleanup: Cleanup): Cleanup {
    function runCleanup(): void {
      if (cleanups.delete(runCleanup)) cleanup();
    }
    cleanups.add(runCleanup);
    if (!isActive) runCleanup();
    return runCleanup;
  }

  function startTimer(callback: () => void, delayMs: number): Cleanup {
    const cancelTimer = addCleanup(
      clock.startTimer(() => {
        cancelTimer();
        callback();
      }, delayMs),
    );
    return cancelTimer;
  }

  return {
    services: {
      ...services,
      clock: { ...clock, startTimer },
      lifecycle: {
        ...lifecycle,
        addChangeListener: (listener) => addCleanup(lifecycle.addChangeListener(listener)),
      },
    },
    isActive: () => isActive,
    addCleanup,
    activateScope() {
      isActive = true;
      return () => {
        isActive = false;
        cleanups.forEach((runCleanup) => runCleanup());
      };
    },
  };
}
