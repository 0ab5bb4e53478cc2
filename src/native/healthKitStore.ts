import { Linking } from 'react-native'
import HealthKit, { type BloodPressureSampleValue, type HealthValue } from 'react-native-health'

import type { HealthMetric, HealthStore, RawReading, TimeRange } from '@/shared/device'
import { listKeys } from '@/shared/lib'

const MINUTES_PER_DAY = 1440

const { Permissions } = HealthKit.Constants

const PERMISSIONS_BY_METRIC = {
  steps: [Permissions.StepCount],
  heartRate: [Permissions.HeartRate],
  bloodPressure: [Permissions.BloodPressureSystolic, Permissions.BloodPressureDiastolic],
  glucose: [Permissions.BloodGlucose],
  spo2: [Permissions.OxygenSaturation],
  weight: [Permissions.Weight],
}

/** Each `unit` is the default of its `method`. */
const SAMPLE_QUERIES = {
  steps: { method: 'getDailyStepCountSamples', unit: 'steps' },
  heartRate: { method: 'getHeartRateSamples', unit: 'bpm' },
  glucose: { method: 'getBloodGlucoseSamples', unit: 'mmol/L' },
  spo2: { method: 'getOxygenSaturationSamples', unit: 'fraction' },
  weight: { method: 'getWeightSamples', unit: 'lb' },
} as const

function callHealthKit<Result>(call: (callback: (error: unknown, result: Result) => void) => void): Promise<Result> {
  return new Promise((resolve, reject) =>
    call((error, result) =>
      error ? reject(new Error(`HealthKit failed with ${JSON.stringify(error)}`)) : resolve(result),
    ),
  )
}

async function readMetric(metric: HealthMetric, { start, end }: TimeRange): Promise<RawReading[]> {
  // Only the step query reads `period`. Its buckets are anchored at `startDate`, so each is an IST day.
  const options = { startDate: start.toISOString(), endDate: end.toISOString(), period: MINUTES_PER_DAY }

  if (metric === 'bloodPressure') {
    const samples = await callHealthKit<BloodPressureSampleValue[]>(callback =>
      HealthKit.getBloodPressureSamples(options, callback),
    )
    return samples.map(sample => ({
      value: sample.bloodPressureSystolicValue,
      diastolic: sample.bloodPressureDiastolicValue,
      unit: 'mmHg',
      at: sample.startDate,
    }))
  }
  const { method, unit } = SAMPLE_QUERIES[metric]
  const samples = await callHealthKit<HealthValue[]>(callback => HealthKit[method](options, callback))
  return samples.map(({ value, startDate }) => ({ value, unit, at: startDate }))
}

export const healthKitStore: HealthStore = {
  name: 'Apple Health',
  installUrl: null,
  async getStatus() {
    return (await callHealthKit<boolean>(callback => HealthKit.isAvailable(callback))) ? 'available' : 'missing'
  },
  async requestAccess() {
    const permissions = { read: Object.values(PERMISSIONS_BY_METRIC).flat(), write: [] }
    await callHealthKit(callback => HealthKit.initHealthKit({ permissions }, callback))
  },
  listReadableMetrics: async () => listKeys(PERMISSIONS_BY_METRIC),
  readMetric,
  openSettings: () => Linking.openURL('x-apple-health://'),
}
