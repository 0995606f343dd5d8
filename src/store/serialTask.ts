// Serializes the runs of an asynchronous task and coalesces the requests that wait.

/**
 * Returns a function that requests a run of `task`. The run starts after the call returns and
 * after any run in progress, and the returned promise settles when it ends.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function startRun(): Promise<void> {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
