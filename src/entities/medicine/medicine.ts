import type { Schemas } from '@/shared/api'
import { getIstDate } from '@/shared/lib'
import type { RootStackParamList } from '@/shared/navigation'

export type Medicine = Schemas['MedicineResponse']
export type Schedule = Schemas['ScheduleResponse']
export type MedicineForm = Schemas['MedicineForm']
export type DoseUnit = Schemas['DoseUnit']
export type FoodTiming = Schemas['FoodTiming']
export type MedicineStatus = 'active' | 'paused' | 'finished'
export type MedicineDraft = NonNullable<RootStackParamList['MedicineEditor']['drafts']>[number]

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

export function getCurrentSchedules(medicine: Medicine): Schedule[] {
  return medicine.schedules.filter(schedule => schedule.revision === medicine.revision)
}

/** Returns the last day of the current schedules, or null if there are none or one has no end. */
export function getCourseEndDate(medicine: Medicine): string | null {
  const endDates = getCurrentSchedules(medicine).map(({ endDate }) => endDate)
  return endDates.includes(null) ? null : (endDates.sort().at(-1) ?? null)
}

export function getMedicineStatus(medicine: Medicine, now: Date): MedicineStatus {
  const endDate = getCourseEndDate(medicine)
  if (endDate !== null && endDate < getIstDate(now)) {
    return 'finished'
  }
  return medicine.active ? 'active' : 'paused'
}

export function isTakenWhenNeeded(medicine: Medicine): boolean {
  return getCurrentSchedules(medicine).length === 0
}

/** "Glycomet 500 mg" */
export function getMedicineTitle({ name, strength }: Pick<Medicine, 'name' | 'strength'>): string {
  return strength ? `${name} ${strength}` : name
}
