import type { Schemas } from '@/shared/api'

/** Prefills the editor. An absent field is unknown, and the editor leaves it blank. */
interface MedicineDraft {
  name?: string
  strength?: string
  form?: Schemas['MedicineForm']
  /** Defaults to the usual unit of `form`. */
  unit?: Schemas['DoseUnit']
  /** `time` is an IST clock time as HH:mm. An empty list means "when needed". */
  doses?: { time: string; quantity?: number }[]
  /** ISO weekdays, 1 to 7. A daily medicine lists all seven. */
  weekdays?: number[]
  foodTiming?: Schemas['FoodTiming']
  durationDays?: number
}

export type MedicineRoutes = {
  ScanPrescription: undefined
  /** Edits `medicineId`, or else adds each of `drafts` in turn, or else adds one medicine from a blank form. */
  MedicineEditor: { memberId: string; medicineId?: string; drafts?: MedicineDraft[] }
  MedicineDetail: { medicineId: string }
  LogDose: { medicineId: string }
  DoseHistory: { date?: string } | undefined
  DoseReminder: { memberId: string; dueAtMs: number }
  RefillForm: { medicineId: string }
  RefillOrder: { medicineId: string }
  Notifications: undefined
}
