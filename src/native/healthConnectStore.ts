import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  type RecordType,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect'

import type { HealthMetric, HealthStore, RawReading, TimeRange } from '@/shared/device'
import { addDays, combineIst, listKeys } from '@/shared/lib'

const RECORD_TYPE_BY_METRIC: Record<HealthMetric, RecordType> = {
  steps: 'Steps',
  heartRate: 'HeartRate',
  bloodPressure: 'BloodPressure',
  glucose: 'BloodGlucose',
  spo2: 'OxygenSaturation',
  weight: 'Weight',
}

function buildTimeRangeFilter({ start, end }: TimeRange) {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() } as const
}

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  range: TimeRange,
  convertRecord: (record: RecordResult<Type>) => RawReading | RawReading[],
): Promise<RawReading[]> {
  const records: RecordResult<Type>[] = []
  let pageToken: string | undefined
  do {
    const page = await readRecords(recordType, { timeRangeFilter: buildTimeRangeFilter(range), pageToken })
    records.push(...page.records)
    pageToken = page.pageToken
  } while (pageToken)
  return records.flatMap(convertRecord)
}

// Raw step records double count when a phone and a watch both write them; the aggregate does not.
async function readDailySteps(range: TimeRange): Promise<RawReading[]> {
  const readings: RawReading[] = []
  let start = range.start
  while (start < range.end) {
    const end = combineIst(addDays(start, 1))
    const total = await aggregateRecord({ recordType: 'Steps', timeRangeFilter: buildTimeRangeFilter({ start, end }) })
    if (total.COUNT_TOTAL > 0) {
      readings.push({ value: total.COUNT_TOTAL, unit: 'steps', at: start.toISOString() })
    }
    start = end
  }
  return readings
}

function readMetric(metric: HealthMetric, range: TimeRange): Promise<RawReading[]> {
  switch (metric) {
    case 'steps':
      return readDailySteps(range)
    case 'heartRate':
      return readAllPages('HeartRate', range, ({ samples }) =>
        samples.map(({ beatsPerMinute, time }) => ({ value: beatsPerMinute, unit: 'bpm', at: time })),
      )
    case 'bloodPressure':
      return readAllPages('BloodPressure', range, ({ systolic, diastolic, time }) => ({
        value: systolic.inMillimetersOfMercury,
        diastolic: diastolic.inMillimetersOfMercury,
        unit: 'mmHg',
        at: time,
      }))
    case 'glucose':
      return readAllPages('BloodGlucose', range, ({ level, time }) => ({
        value: level.inMilligramsPerDeciliter,
        unit: 'mg/dL',
        at: time,
      }))
    case 'spo2':
      return readAllPages('OxygenSaturation', range, ({ percentage, time }) => ({
        value: percentage,
        unit: '%',
        at: time,
      }))
    case 'weight':
      return readAllPages('Weight', range, ({ weight, time }) => ({ value: weight.inKilograms, unit: 'kg', at: time }))
  }
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',
  installUrl: 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  async getStatus() {
    switch (await getSdkStatus()) {
      case SdkAvailabilityStatus.SDK_AVAILABLE:
        return 'available'
      case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
        return 'outdated'
      default:
        return 'missing'
    }
  },
  async requestAccess() {
    await initialize()
    await requestPermission([
      ...Object.values(RECORD_TYPE_BY_METRIC).map(recordType => ({ accessType: 'read', recordType }) as const),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ])
  },
  async listReadableMetrics() {
    await initialize()
    const permissions = await getGrantedPermissions()
    return listKeys(RECORD_TYPE_BY_METRIC).filter(metric =>
      permissions.some(({ recordType }) => recordType === RECORD_TYPE_BY_METRIC[metric]),
    )
  },
  readMetric,
  openSettings: async () => openHealthConnectSettings(),
}
