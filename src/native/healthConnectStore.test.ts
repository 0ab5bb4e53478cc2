import * as HealthConnect from 'react-native-health-connect'

import { healthConnectStore } from './healthConnectStore'

jest.mock('react-native-health-connect')

const RANGE = { start: new Date('2027-01-09T18:30:00Z'), end: new Date('2027-01-11T03:30:00Z') }
const TIME = '2027-01-10T02:15:00Z'

beforeEach(() => jest.clearAllMocks())

it.each([
  [1, 'missing'],
  [2, 'outdated'],
  [3, 'available'],
])('maps SDK status %i to %s', async (sdkStatus, expectedStatus) => {
  HealthConnect.getSdkStatus.mockResolvedValue(sdkStatus)

  expect(await healthConnectStore.getStatus()).toBe(expectedStatus)
})

it('also asks for the history permission', async () => {
  await healthConnectStore.requestAccess()

  const [permissions] = HealthConnect.requestPermission.mock.lastCall
  expect(permissions).toContainEqual({ accessType: 'read', recordType: 'ReadHealthDataHistory' })
})

it.each([
  [[], []],
  [
    ['Weight', 'Steps'],
    ['steps', 'weight'],
  ],
])('lists the grants %j as the metrics %j', async (recordTypes, expectedMetrics) => {
  HealthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map(recordType => ({ accessType: 'read', recordType })),
  )

  expect(await healthConnectStore.listReadableMetrics()).toEqual(expectedMetrics)
})

it.each([
  ['glucose', { level: { inMillimolesPerLiter: 7, inMilligramsPerDeciliter: 126 } }, { value: 126, unit: 'mg/dL' }],
  ['spo2', { percentage: 97 }, { value: 97, unit: '%' }],
  ['weight', { weight: { inKilograms: 69.85, inPounds: 154 } }, { value: 69.85, unit: 'kg' }],
  [
    'bloodPressure',
    { systolic: { inMillimetersOfMercury: 122 }, diastolic: { inMillimetersOfMercury: 80 } },
    { value: 122, diastolic: 80, unit: 'mmHg' },
  ],
])('converts a %s record', async (metric, fields, expected) => {
  HealthConnect.readRecords.mockResolvedValue({ records: [{ time: TIME, ...fields }], pageToken: null })

  expect(await healthConnectStore.readMetric(metric, RANGE)).toEqual([{ ...expected, at: TIME }])
})

it('reads 2,500 nested heart rate samples from three pages', async () => {
  const buildPage = (sampleCount, pageToken) => ({
    records: [{ samples: Array(sampleCount).fill({ time: TIME, beatsPerMinute: 72 }) }],
    pageToken,
  })
  const pages = { first: buildPage(1000, 'second'), second: buildPage(1000, 'third'), third: buildPage(500, '') }
  HealthConnect.readRecords.mockImplementation(async (_, { pageToken = 'first' }) => pages[pageToken])

  expect(await healthConnectStore.readMetric('heartRate', RANGE)).toHaveLength(2500)
})

it('aggregates steps per IST day, and omits a day that has none', async () => {
  const monday = { startTime: '2027-01-10T18:30:00.000Z', endTime: '2027-01-11T18:30:00.000Z' }
  HealthConnect.aggregateRecord.mockImplementation(async ({ timeRangeFilter: { startTime, endTime } }) => ({
    COUNT_TOTAL: startTime === monday.startTime && endTime === monday.endTime ? 900 : 0,
    dataOrigins: [],
  }))

  const readings = await healthConnectStore.readMetric('steps', RANGE)

  expect(readings).toEqual([{ value: 900, unit: 'steps', at: monday.startTime }])
})

it('rejects when Health Connect refuses a read', async () => {
  HealthConnect.readRecords.mockRejectedValueOnce(new Error('SecurityException'))

  await expect(healthConnectStore.readMetric('weight', RANGE)).rejects.toThrow('SecurityException')
})
