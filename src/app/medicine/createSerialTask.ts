/**
 * Returns a function that requests a run of `task` and resolves when that run ends. Runs never overlap, and
 * requests made before a run starts share it.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve()
  let isRunQueued = false

  function startRun() {
    isRunQueued = false
    return task()
  }

  return function requestRun() {
    if (!isRunQueued) {
      isRunQueued = true
      lastRun = lastRun.then(startRun, startRun)
    }
    return lastRun
  }
}
