import { IST_OFFSET_MINUTES } from '@/shared/lib'

import type { Schedule } from './medicine'
import { DAY_MS, getDayRange, MINUTE_MS, type TimeRange } from './time'

const IST_OFFSET_MS = IST_OFFSET_MINUTES * MINUTE_MS

type Recurrence = Pick<Schedule, 'times' | 'weekdays' | 'startDate' | 'endDate' | 'effectiveFrom' | 'effectiveUntil'>

function getEffectiveRange({ startDate, endDate, effectiveFrom, effectiveUntil }: Recurrence): TimeRange {
  return {
    startMs: Math.max(getDayRange(startDate).startMs, Date.parse(effectiveFrom)),
    endMs: Math.min(
      endDate === null ? Infinity : getDayRange(endDate).endMs,
      effectiveUntil === null ? Infinity : Date.parse(effectiveUntil),
    ),
  }
}

/** The server has the same rule; server/tests/medicines/expansion_cases.json tests both. */
export function listDueTimes(schedule: Recurrence, range: TimeRange): number[] {
  const effectiveRange = getEffectiveRange(schedule)
  const startMs = Math.max(range.startMs, effectiveRange.startMs)
  const endMs = Math.min(range.endMs, effectiveRange.endMs)
  const timeOffsetsMs = schedule.times.map(time => Date.parse(`1970-01-01T${time}:00Z`))
  const dueTimes: number[] = []
  // IST has no daylight saving, so every day lasts DAY_MS.
  for (let midnightMs = startMs - ((startMs + IST_OFFSET_MS) % DAY_MS); midnightMs < endMs; midnightMs += DAY_MS) {
    const isoWeekday = new Date(midnightMs + IST_OFFSET_MS).getUTCDay() || 7
    if (schedule.weekdays.includes(isoWeekday)) {
      dueTimes.push(...timeOffsetsMs.map(offsetMs => midnightMs + offsetMs))
    }
  }
  return dueTimes.filter(dueAtMs => dueAtMs >= startMs && dueAtMs < endMs)
}

/** Returns the first due time at or after `fromMs`, however distant, or null if none remains. */
export function findNextDueTime(schedules: Recurrence[], fromMs: number): number | null {
  const firstDueTimes = schedules.flatMap(schedule => {
    const startMs = Math.max(fromMs, getEffectiveRange(schedule).startMs)
    return listDueTimes(schedule, { startMs, endMs: startMs + 7 * DAY_MS }).slice(0, 1)
  })
  return firstDueTimes.length === 0 ? null : Math.min(...firstDueTimes)
}
