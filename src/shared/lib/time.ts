import moment, { type Moment } from 'moment'

export const IST_OFFSET_MINUTES = 330

/** A Date, epoch milliseconds, an ISO instant, or a YYYY-MM-DD calendar date. */
export type TimeInput = Date | number | string

/** A calendar date parses as 00:00 UTC, which is 05:30 IST on the same day. */
export function toIst(time: TimeInput): Moment {
  return moment.utc(time).utcOffset(IST_OFFSET_MINUTES)
}

/** Returns the IST calendar date of `time` as YYYY-MM-DD. */
export function getIstDate(time: TimeInput): string {
  return toIst(time).format('YYYY-MM-DD')
}

/** Returns the IST clock time of `time` as HH:mm. */
export function getIstClockTime(time: TimeInput): string {
  return toIst(time).format('HH:mm')
}

/** Returns the instant at which IST clocks show `clockTime` (HH:mm) on `date` (YYYY-MM-DD). */
export function combineIst(date: string, clockTime = '00:00'): Date {
  return new Date(`${date}T${clockTime}:00+05:30`)
}

/** Returns the IST calendar date `dayCount` days after that of `time`. */
export function addDays(time: TimeInput, dayCount: number): string {
  return getIstDate(toIst(time).add(dayCount, 'days').toDate())
}

/** Returns the number of IST calendar days from `start` to `end`, negative if `end` is earlier. */
export function countDaysBetween(start: TimeInput, end: TimeInput): number {
  return toIst(end).startOf('day').diff(toIst(start).startOf('day'), 'days')
}
