import { createSerialTask } from './createSerialTask'

it('merges the requests made during a run into one later run', async () => {
  const task = jest.fn(() => new Promise(resolve => setTimeout(resolve, 100)))
  const requestRun = createSerialTask(task)
  requestRun()
  await jest.advanceTimersByTimeAsync(10)

  requestRun()
  requestRun()
  await jest.advanceTimersByTimeAsync(10)
  expect(task).toHaveBeenCalledTimes(1)

  await jest.advanceTimersByTimeAsync(1000)
  expect(task).toHaveBeenCalledTimes(2)
})

it('runs again after a failed run', async () => {
  const requestRun = createSerialTask(jest.fn().mockRejectedValueOnce(new Error('Storage is full')))
  await Promise.allSettled([requestRun()])

  await expect(requestRun()).resolves.toBeUndefined()
})
