const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

const getRetryDelayMs = (failureCount) => {
  const ceilingMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return ceilingMs / 2 + (Math.random() * ceilingMs) / 2;
};

/**
 * The lifetime of background work. Stopping a scope stops its children. `events` emits "resume"
 * when a retry is worth making at once, and "error" for each failed attempt.
 */
export const createTaskScope = (events) => {
  const stopListeners = new Set();
  let isStopped = false;

  const onStop = (listener) => {
    if (isStopped) listener();
    else stopListeners.add(listener);
    return () => stopListeners.delete(listener);
  };

  const stop = () => {
    isStopped = true;
    for (const listener of [...stopListeners]) listener();
    stopListeners.clear();
  };

  const waitBeforeRetry = (failureCount) =>
    new Promise((resolve) => {
      const finishWaiting = () => {
        clearTimeout(timer);
        events.off("resume", finishWaiting);
        stopListeners.delete(finishWaiting);
        resolve();
      };
      const timer = setTimeout(finishWaiting, getRetryDelayMs(failureCount));
      events.on("resume", finishWaiting);
      stopListeners.add(finishWaiting);
    });

  /**
   * Runs `task({ failureCount, resetBackoff })` until it succeeds or the scope stops, with
   * exponential backoff and jitter. Never rejects.
   */
  const retry = async (task) => {
    let failureCount = 0;
    const resetBackoff = () => {
      failureCount = 0;
    };
    while (!isStopped) {
      try {
        return await task({ failureCount, resetBackoff });
      } catch (error) {
        if (isStopped) break;
        const delay = waitBeforeRetry(failureCount);
        failureCount += 1;
        events.emit("error", error);
        await delay;
      }
    }
    return undefined;
  };

  /** Returns a function that starts `task`, or has it run once more if it is running. */
  const createWorker = (task) => {
    let currentRun = null;
    let isRequested = false;
    const runWhileRequested = async () => {
      while (isRequested) {
        isRequested = false;
        await retry(task);
      }
      currentRun = null;
    };
    return () => {
      isRequested = true;
      currentRun ??= runWhileRequested();
      return currentRun;
    };
  };

  const createChild = () => {
    const child = createTaskScope(events);
    child.onStop(onStop(child.stop));
    return child;
  };

  return { isStopped: () => isStopped, onStop, stop, retry, createWorker, createChild };
};
