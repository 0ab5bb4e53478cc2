import { combineIst } from '@/shared/lib'

import { createTestServices } from '../../../test/createTestServices'
import { buildHealthStore } from '../../../test/device/health'
import { syncReadings } from './syncReadings'

const READING_TIME = combineIst('2027-01-11', '07:00')
const FIRST_SYNC_START = combineIst('2026-10-14')

/** Creates services whose store has `readingCount` readings of each of `metrics`, all at READING_TIME. */
async function prepareSync({ metrics = ['heartRate'], readingCount = 1, beforeRead = () => {} } = {}) {
  const reading = { value: 120, diastolic: 80, unit: 'bpm', at: READING_TIME.toISOString() }
  const readMetric = jest.fn(async (metric, range) => {
    beforeRead(metric, range)
    return range.end > READING_TIME ? Array(readingCount).fill(reading) : []
  })
  const upload = jest.fn(({ body }) => ({ storedCount: body.samples.length, rejectedCount: 0 }))
  const services = await createTestServices({
    routes: { 'POST /health-samples': upload },
    device: { healthStore: buildHealthStore({ listReadableMetrics: async () => metrics, readMetric }) },
  })
  return {
    upload,
    readMetric,
    listBatches: () => upload.mock.calls.map(([{ body }]) => body.samples),
    runSync(signal = new AbortController().signal) {
      readMetric.mockClear()
      return syncReadings({ services, memberId: 'member-self', signal })
    },
  }
}

function getFirstReadStart(readMetric) {
  return readMetric.mock.calls[0][1].start
}

it('uploads 2,500 readings in batches of at most 2,000', async () => {
  const { runSync, listBatches } = await prepareSync({ readingCount: 2500 })

  await runSync()

  expect(listBatches().map(batch => batch.length)).toEqual([2000, 500])
})

it('never splits a blood pressure between batches', async () => {
  const { runSync, listBatches } = await prepareSync({ metrics: ['bloodPressure'], readingCount: 1001 })

  await runSync()

  expect(listBatches()[1].map(sample => sample.metric)).toEqual(['bpSys', 'bpDia'])
})

it('reads only the last days on the second sync', async () => {
  const { runSync, readMetric } = await prepareSync()
  await runSync()

  await runSync()

  expect(getFirstReadStart(readMetric)).toEqual(combineIst('2027-01-08'))
})

it('reads 90 days again for a metric that has never returned a reading', async () => {
  const { runSync, readMetric } = await prepareSync({ readingCount: 0 })
  await runSync()

  await runSync()

  expect(getFirstReadStart(readMetric)).toEqual(FIRST_SYNC_START)
})

it('reads the same days again after a failed upload', async () => {
  const { runSync, readMetric, upload } = await prepareSync()
  upload.mockReturnValueOnce(new Response('Bad Gateway', { status: 502 }))
  await expect(runSync()).rejects.toThrow('status=502')

  await runSync()

  expect(getFirstReadStart(readMetric)).toEqual(FIRST_SYNC_START)
})

it('syncs recent days when the store refuses history', async () => {
  jest.spyOn(console, 'info').mockImplementation()
  const { runSync, upload } = await prepareSync({
    beforeRead(_, { start }) {
      if (start < combineIst('2026-12-13')) throw new Error('SecurityException')
    },
  })

  await runSync()

  expect(upload).toHaveBeenCalledTimes(1)
})

it('syncs the other metrics before reporting one that the store fails on', async () => {
  jest.spyOn(console, 'info').mockImplementation()
  const { runSync, listBatches } = await prepareSync({
    metrics: ['steps', 'heartRate'],
    beforeRead(metric) {
      if (metric === 'steps') throw new Error('RemoteException')
    },
  })

  await expect(runSync()).rejects.toThrow('RemoteException')

  expect(listBatches()).toMatchObject([[{ metric: 'heartRate' }]])
})

it('uploads nothing once it is aborted', async () => {
  const controller = new AbortController()
  const { runSync, upload } = await prepareSync({ beforeRead: () => controller.abort() })

  await expect(runSync(controller.signal)).rejects.toThrow('aborted')

  expect(upload).not.toHaveBeenCalled()
})
