import { addDays, formatDayAndMonth, formatWeekday } from '@/shared/lib'

export const DAYS_PER_WEEK = 7
const Y_INTERVAL_COUNT = 3
const DATE_TICK_COUNT = 4

interface ChartTick {
  value: number
  label: string
}

export interface ChartAxis {
  domain: [number, number]
  ticks: ChartTick[]
}

function computeRoundStep(min: number, max: number): number {
  const minStep = (max - min) / Y_INTERVAL_COUNT
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  return magnitude * ([1, 2, 4, 5].find(multiple => multiple * magnitude >= minStep) ?? 10)
}

/** Returns an axis that contains `min` and `max`, with ticks at round values. */
export function buildValueAxis(min: number, max: number, formatValue: (value: number) => string): ChartAxis {
  const step = computeRoundStep(min, max)
  const firstMultiple = Math.floor(min / step)
  const lastMultiple = Math.ceil(max / step)
  const values = Array.from({ length: lastMultiple - firstMultiple + 1 }, (_, index) => (firstMultiple + index) * step)
  return {
    domain: [firstMultiple * step, lastMultiple * step],
    ticks: values.map(value => ({ value, label: formatValue(value) })),
  }
}

/** Returns an axis of day indexes, with a tick for each weekday of a week, or for a few dates of a longer period. */
export function buildDayAxis(startDate: string, dayCount: number): ChartAxis {
  const isWeek = dayCount <= DAYS_PER_WEEK
  const tickCount = isWeek ? dayCount : DATE_TICK_COUNT
  const ticks = Array.from({ length: tickCount }, (_, index) => {
    const dayIndex = Math.floor(((index + 0.5) * dayCount) / tickCount)
    const date = addDays(startDate, dayIndex)
    return { value: dayIndex, label: isWeek ? formatWeekday(date) : formatDayAndMonth(date) }
  })
  return { domain: [-0.5, dayCount - 0.5], ticks }
}
