import HealthKit from 'react-native-health'

import { healthKitStore } from './healthKitStore'

jest.mock('react-native-health', () => ({ Constants: jest.requireActual('react-native-health/src/constants') }))

const RANGE = { start: new Date('2027-01-09T18:30:00Z'), end: new Date('2027-01-11T03:30:00Z') }
const SAMPLE_TIME = '2027-01-10T07:45:00.000+0530'

function mockReply(method, result, error = null) {
  HealthKit[method] = jest.fn((...parameters) => parameters.at(-1)(error, result))
}

it.each([
  ['steps', 'getDailyStepCountSamples', 8240, 'steps'],
  ['heartRate', 'getHeartRateSamples', 72, 'bpm'],
  ['glucose', 'getBloodGlucoseSamples', 7, 'mmol/L'],
  ['spo2', 'getOxygenSaturationSamples', 0.97, 'fraction'],
  ['weight', 'getWeightSamples', 154, 'lb'],
])('labels %s with the default unit of %s', async (metric, method, value, unit) => {
  mockReply(method, [{ value, startDate: SAMPLE_TIME, endDate: SAMPLE_TIME }])

  expect(await healthKitStore.readMetric(metric, RANGE)).toEqual([{ value, unit, at: SAMPLE_TIME }])
})

it('reads a blood pressure as a pair', async () => {
  mockReply('getBloodPressureSamples', [
    { bloodPressureSystolicValue: 122, bloodPressureDiastolicValue: 80, startDate: SAMPLE_TIME, endDate: SAMPLE_TIME },
  ])

  const readings = await healthKitStore.readMetric('bloodPressure', RANGE)

  expect(readings).toEqual([{ value: 122, diastolic: 80, unit: 'mmHg', at: SAMPLE_TIME }])
})

it('asks for steps in day-long buckets from IST midnight', async () => {
  mockReply('getDailyStepCountSamples', [])

  await healthKitStore.readMetric('steps', RANGE)

  const [options] = HealthKit.getDailyStepCountSamples.mock.lastCall
  expect(options).toMatchObject({ startDate: '2027-01-09T18:30:00.000Z', period: 1440 })
})

it('rejects with the error that HealthKit reports', async () => {
  mockReply('getWeightSamples', undefined, { message: 'Protected health data is inaccessible' })

  await expect(healthKitStore.readMetric('weight', RANGE)).rejects.toThrow('Protected health data is inaccessible')
})

it('asks to read the six metrics and to write nothing', async () => {
  mockReply('initHealthKit', true)

  await healthKitStore.requestAccess()

  expect(HealthKit.initHealthKit.mock.lastCall[0].permissions).toEqual({
    read: [
      'StepCount',
      'HeartRate',
      'BloodPressureSystolic',
      'BloodPressureDiastolic',
      'BloodGlucose',
      'OxygenSaturation',
      'Weight',
    ],
    write: [],
  })
})

it('reports a device without HealthKit as missing', async () => {
  mockReply('isAvailable', false)

  expect(await healthKitStore.getStatus()).toBe('missing')
})
