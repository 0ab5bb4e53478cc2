import { combineIst } from '@/shared/lib'

export const MINUTE_MS = 60_000
export const DAY_MS = 24 * 60 * MINUTE_MS

/** Includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  startMs: number
  endMs: number
}

/** Returns the range of the IST calendar days from `firstDate` to `lastDate`, inclusive. */
export function getDayRange(firstDate: string, lastDate = firstDate): TimeRange {
  return { startMs: combineIst(firstDate).getTime(), endMs: combineIst(lastDate).getTime() + DAY_MS }
}

/** Returns an instant, on an arbitrary date, at which IST clocks show `clockTime` (HH:mm). */
export function parseClockTime(clockTime: string): Date {
  return combineIst('2000-01-01', clockTime)
}

/** Returns a copy of `items` in ascending order of `time` (HH:mm). */
export function sortByTime<Item extends { time: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.time.localeCompare(second.time))
}
