import type { TimeRange } from '@/shared/device'
import { addDays, combineIst, countDaysBetween } from '@/shared/lib'

const FIRST_SYNC_DAYS = 90
/** A watch can upload to the health store days late. */
const OVERLAP_DAYS = 3
/** Health Connect can refuse a read of anything older. It is a multiple of WINDOW_DAYS, so no window straddles it. */
const RECENT_DAYS = 30
/** Bounds one read to 14,400 readings, at one a minute. */
const WINDOW_DAYS = 10

export interface SyncWindow extends TimeRange {
  isRecent: boolean
}

/** Returns the ranges to read, oldest first. */
export function planSyncWindows(lastSyncDate: string | undefined, now: Date): SyncWindow[] {
  const daysSinceSync = lastSyncDate === undefined ? Infinity : Math.max(countDaysBetween(lastSyncDate, now), 0)
  const maxAgeDays = Math.min(daysSinceSync + OVERLAP_DAYS, FIRST_SYNC_DAYS - 1)
  const getMidnight = (ageDays: number) => combineIst(addDays(now, -ageDays))

  const syncWindows: SyncWindow[] = []
  for (let ageDays = 0; ageDays <= maxAgeDays; ageDays += WINDOW_DAYS) {
    syncWindows.unshift({
      start: getMidnight(Math.min(ageDays + WINDOW_DAYS - 1, maxAgeDays)),
      end: ageDays === 0 ? now : getMidnight(ageDays - 1),
      isRecent: ageDays < RECENT_DAYS,
    })
  }
  return syncWindows
}
