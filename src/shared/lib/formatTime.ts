import { i18n } from '@/shared/i18n'

import { combineIst, countDaysBetween, type TimeInput, toIst } from './time'

type DayPeriod = 'earlyMorning' | 'morning' | 'afternoon' | 'evening' | 'night'

export function getDayPeriod(time: TimeInput): DayPeriod {
  const hour = toIst(time).hour()
  if (hour < 4) return 'earlyMorning'
  if (hour < 12) return 'morning'
  if (hour < 16) return 'afternoon'
  return hour < 20 ? 'evening' : 'night'
}

/** "8:30 pm" */
export function formatTime(time: TimeInput): string {
  return i18n.t(`time.clock.${getDayPeriod(time)}`, { time: toIst(time).format('h:mm') })
}

/** Formats an IST `clockTime` (HH:mm) as "8:30 pm". */
export function formatClockTime(clockTime: string): string {
  return formatTime(combineIst('2000-01-01', clockTime))
}

/** "Sat" */
export function formatWeekday(time: TimeInput): string {
  return i18n.t('time.weekdays', { returnObjects: true })[toIst(time).isoWeekday() - 1] ?? ''
}

/** "9 Jan" */
export function formatDayAndMonth(time: TimeInput): string {
  const istTime = toIst(time)
  return `${istTime.date()} ${i18n.t('time.shortMonths', { returnObjects: true })[istTime.month()]}`
}

/** "14 March 1984" */
export function formatFullDate(time: TimeInput): string {
  const istTime = toIst(time)
  return `${istTime.date()} ${i18n.t('time.months', { returnObjects: true })[istTime.month()]} ${istTime.year()}`
}

/** "Today", "Tomorrow", "Yesterday", "Sat, 9 Jan", or "9 Jan 2026" in another year. */
export function formatDay(time: TimeInput, now: Date): string {
  const dayOffset = countDaysBetween(now, time)
  if (dayOffset === -1) return i18n.t('time.yesterday')
  if (dayOffset === 0) return i18n.t('time.today')
  if (dayOffset === 1) return i18n.t('time.tomorrow')
  const year = toIst(time).year()
  const dayAndMonth = formatDayAndMonth(time)
  return year === toIst(now).year() ? `${formatWeekday(time)}, ${dayAndMonth}` : `${dayAndMonth} ${year}`
}

/** The same as formatDay, but with "today", "tomorrow" and "yesterday" in lower case. */
export function formatDayInSentence(time: TimeInput, now: Date): string {
  const day = formatDay(time, now)
  return Math.abs(countDaysBetween(now, time)) <= 1 ? day.toLowerCase() : day
}

/** "Today, 9:12 am" */
export function formatDayAndTime(time: TimeInput, now: Date): string {
  return `${formatDay(time, now)}, ${formatTime(time)}`
}

/** "29:41" */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000))
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`
}
