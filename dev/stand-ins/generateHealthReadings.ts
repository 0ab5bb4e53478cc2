import type { HealthMetric, RawReading, TimeRange } from '@/shared/device'
import { addDays, combineIst, countDaysBetween, getIstDate, toIst } from '@/shared/lib'

const MIN_STEPS_TODAY = 8240
const HEART_RATE_TIMES = ['02:10', '07:20', '10:40', '14:15', '18:30', '22:05']

/** Returns a number from -1 to 1 that depends only on `seed`, so that every sync finds the same readings. */
function getNoise(seed: number): number {
  return (Math.sin(seed) * 10_000) % 1
}

function generateDay(metric: HealthMetric, date: string, isToday: boolean): RawReading[] {
  const dayNumber = countDaysBetween('2020-01-01', date)
  const trend = Math.sin(dayNumber / 11)
  const noise = getNoise(dayNumber)
  const getInstant = (clockTime: string) => combineIst(date, clockTime).toISOString()

  switch (metric) {
    case 'steps': {
      const isSunday = toIst(date).isoWeekday() === 7
      const steps = Math.round((isSunday ? 5600 : 7900) + 700 * trend + 2600 * noise)
      return [{ value: isToday ? Math.max(steps, MIN_STEPS_TODAY) : steps, unit: 'steps', at: getInstant('00:00') }]
    }
    case 'heartRate':
      return HEART_RATE_TIMES.map((clockTime, index) => ({
        value: (index === 0 ? 60 : 78) + 3 * trend + 7 * getNoise(dayNumber * 7 + index),
        unit: 'bpm',
        at: getInstant(clockTime),
      }))
    case 'bloodPressure': {
      const pressures = { value: 121 + 3 * trend + 5 * noise, diastolic: 79 + 2 * trend + 3 * getNoise(-3 * dayNumber) }
      return dayNumber % 23 < 2 ? [] : [{ ...pressures, unit: 'mmHg', at: getInstant('07:45') }]
    }
    case 'glucose':
      return dayNumber % 5 === 0
        ? []
        : [{ value: 5.4 + 0.2 * trend + 0.3 * noise, unit: 'mmol/L', at: getInstant('07:05') }]
    case 'spo2':
      return [{ value: 0.975 + 0.013 * noise, unit: 'fraction', at: getInstant('03:30') }]
    case 'weight':
      return dayNumber % 3 === 0
        ? [{ value: 141 + 1.5 * trend + 0.5 * noise, unit: 'lb', at: getInstant('06:50') }]
        : []
  }
}

export function generateHealthReadings(metric: HealthMetric, { start, end }: TimeRange, now: Date): RawReading[] {
  const dates = Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) => addDays(start, index))
  return dates
    .flatMap(date => generateDay(metric, date, date === getIstDate(now)))
    .filter(reading => new Date(reading.at) < end)
}
