import {
  ALL_WEEKDAYS,
  type DoseUnit,
  type FoodTiming,
  formatAmount,
  getCurrentSchedules,
  listDailyDoses,
  type Medicine,
  type MedicineDraft,
  type MedicineForm,
  parseQuantity,
  sortByTime,
} from '@/entities/medicine'
import type { Schemas } from '@/shared/api'
import { addDays } from '@/shared/lib'

export const DEFAULT_UNITS: Record<MedicineForm, DoseUnit> = {
  tablet: 'tablet',
  capsule: 'capsule',
  syrup: 'ml',
  injection: 'unit',
  drops: 'drop',
  inhaler: 'puff',
  cream: 'application',
  powder: 'sachet',
  other: 'dose',
}

export const MANUAL_ENTRY_DRAFT: MedicineDraft = {
  form: 'tablet',
  doses: [{ time: '08:00', quantity: 1 }],
  weekdays: ALL_WEEKDAYS,
  foodTiming: 'any',
}

export type ScheduleInput = Required<Schemas['ScheduleInput']>

/** Quantities are kept as typed, such as "1/2". */
export interface MedicineFormValues {
  name: string
  strength: string
  form: MedicineForm | null
  /** Null until the user picks one. */
  pharmacyId: string | null
  unit: DoseUnit
  isScheduled: boolean
  doses: { time: string; quantity: string }[]
  foodTiming: FoodTiming | null
  weekdays: number[]
  startDate: string
  endDate: string | null
  stock: string
}

export function getDraftValues(draft: MedicineDraft, today: string): MedicineFormValues {
  const unit = draft.unit ?? DEFAULT_UNITS[draft.form ?? 'other']
  return {
    name: draft.name ?? '',
    strength: draft.strength ?? '',
    form: draft.form ?? null,
    pharmacyId: null,
    unit,
    isScheduled: draft.doses?.length !== 0,
    doses: (draft.doses ?? []).map(({ time, quantity }) => ({
      time,
      quantity: quantity === undefined ? '' : formatAmount(quantity, unit),
    })),
    foodTiming: draft.foodTiming ?? null,
    weekdays: draft.weekdays ?? [],
    startDate: today,
    endDate: draft.durationDays === undefined ? null : addDays(today, draft.durationDays - 1),
    stock: '',
  }
}

export function getSavedValues(medicine: Medicine, today: string): MedicineFormValues {
  const { name, strength, form, unit, pillsLeft } = medicine
  const [schedule] = getCurrentSchedules(medicine)
  return {
    ...getDraftValues({ name, strength: strength ?? '', form, unit, doses: listDailyDoses(medicine) }, today),
    foodTiming: schedule?.foodTiming ?? 'any',
    weekdays: schedule?.weekdays ?? ALL_WEEKDAYS,
    startDate: schedule?.startDate ?? today,
    endDate: schedule?.endDate ?? null,
    stock: pillsLeft === null ? '' : String(pillsLeft),
  }
}

/** Returns one schedule for each distinct quantity. Rows without a valid quantity are left out. */
export function buildSchedules(values: MedicineFormValues): ScheduleInput[] {
  const { unit, weekdays, startDate, endDate } = values
  const doses = values.isScheduled ? sortByTime(values.doses) : []
  const timesByDose = new Map<number, string[]>()
  for (const { time, quantity } of doses) {
    const dose = parseQuantity(quantity)
    if (dose) {
      timesByDose.set(dose, [...(timesByDose.get(dose) ?? []), time])
    }
  }
  const foodTiming = values.foodTiming ?? 'any'
  return [...timesByDose].map(([dose, times]) => ({ dose, times, unit, weekdays, startDate, endDate, foodTiming }))
}
