/**
 * Wraps `task` so that its runs never overlap. Calls made while a run is queued share that run,
 * so `task` must read its input when it starts.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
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
