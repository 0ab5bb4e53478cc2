import { createSerialTask } from './createSerialTask'

const RUN_DURATION_MS = 100

async function requestTwiceDuringRun() {
  const task = jest.fn(() => new Promise(resolve => setTimeout(resolve, RUN_DURATION_MS)))
  const requestRun = createSerialTask(task)
  requestRun()
  await jest.advanceTimersByTimeAsync(0)
  requestRun()
  requestRun()
  return task
}

it('starts no run while one is in progress', async () => {
  const task = await requestTwiceDuringRun()

  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS - 1)

  expect(task).toHaveBeenCalledTimes(1)
})

it('merges the requests made during a run into one later run', async () => {
  const task = await requestTwiceDuringRun()

  await jest.advanceTimersByTimeAsync(10 * RUN_DURATION_MS)

  expect(task).toHaveBeenCalledTimes(2)
})

it('runs again after a failed run', async () => {
  const requestRun = createSerialTask(jest.fn().mockRejectedValueOnce(new Error('Storage is full')))
  await Promise.allSettled([requestRun()])

  await expect(requestRun()).resolves.toBeUndefined()
})
