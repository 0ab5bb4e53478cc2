import type { Schemas } from '@/shared/api'

export function buildReading(
  overrides: Partial<Schemas['HealthReadingResponse']> = {},
): Schemas['HealthReadingResponse'] {
  return {
    id: 1,
    metric: 'steps',
    value: 6240,
    diastolic: null,
    unit: 'steps',
    at: '2027-01-11T02:15:00Z',
    source: 'manual',
    isDailyTotal: false,
    ...overrides,
  }
}

export function buildHealthDay(day: string, value: number): Schemas['HealthDayResponse'] {
  return { day, value, diastolic: null, readingCount: 1 }
}

export function buildMetricSummary(
  overrides: Partial<Schemas['MetricSummaryResponse']> = {},
): Schemas['MetricSummaryResponse'] {
  return {
    metric: 'steps',
    unit: 'steps',
    days: [buildHealthDay('2027-01-06', 9100), buildHealthDay('2027-01-11', 6240)],
    statistics: { latest: 6240, mean: 7670, min: 6240, max: 9100 },
    diastolicStatistics: null,
    ...overrides,
  }
}

export function buildHealthSummary(
  overrides: Partial<Schemas['HealthSummaryResponse']> = {},
): Schemas['HealthSummaryResponse'] {
  return {
    startDate: '2027-01-05',
    endDate: '2027-01-11',
    stepGoal: 8000,
    metrics: [buildMetricSummary()],
    ...overrides,
  }
}
