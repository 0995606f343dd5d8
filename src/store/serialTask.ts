// Serializes the runs of an asynchronous task and coalesces the requests that wait.

/**
 * Returns a function that requests a run of `task`, which must not reject. The run starts after
 * the call returns and after any run in progress, and the returned promise resolves when it ends.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(() => {
        isQueued = false;
        return task();
      });
    }
    return lastRun;
  };
}
