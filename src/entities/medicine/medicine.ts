import type { Schemas } from '@/shared/api'
import { getIstDate } from '@/shared/lib'
import type { RootStackParamList } from '@/shared/navigation'

export type Medicine = Schemas['MedicineResponse']
export type Schedule = Schemas['ScheduleResponse']
export type MedicineForm = Schemas['MedicineForm']
export type DoseUnit = Schemas['DoseUnit']
export type FoodTiming = Schemas['FoodTiming']
export type MedicineDraft = NonNullable<RootStackParamList['MedicineEditor']['drafts']>[number]

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

export function getCurrentSchedules(medicine: Medicine): Schedule[] {
  return medicine.schedules.filter(schedule => schedule.revision === medicine.revision)
}

export function getMedicineStatus(medicine: Medicine, now: Date): 'active' | 'paused' | 'finished' {
  const schedules = getCurrentSchedules(medicine)
  const today = getIstDate(now)
  if (schedules.length > 0 && schedules.every(({ endDate }) => endDate !== null && endDate < today)) {
    return 'finished'
  }
  return medicine.active ? 'active' : 'paused'
}

/** "Glycomet 500 mg" */
export function getMedicineTitle({ name, strength }: Pick<Medicine, 'name' | 'strength'>): string {
  return strength ? `${name} ${strength}` : name
}
