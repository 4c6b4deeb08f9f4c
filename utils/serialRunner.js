/**
 * Returns a function that requests a run of the async `task` and resolves when that run ends.
 * Runs never overlap, and all requests made during one run share the next.
 */
export function createSerialRunner(task) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun() {
    isRunQueued = false;
    return task();
  }

  return function requestRun() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
