import { ALL_WEEKDAYS, type MedicineDraft } from '@/entities/medicine'

import type { ParsedMedicine } from './parsePrescription'

function buildSchedule({
  recurrence,
  times,
  doses,
  weekdays,
}: ParsedMedicine): Pick<MedicineDraft, 'doses' | 'weekdays'> {
  switch (recurrence) {
    case 'daily':
      return {
        doses: times.map((time, index) => ({ time, quantity: doses[index] ?? undefined })),
        weekdays: ALL_WEEKDAYS,
      }
    case 'weekly':
      return { weekdays }
    case 'whenNeeded':
      return { doses: [] }
    case 'unclear':
    case 'unknown':
      return {}
  }
}

export function buildDraft(medicine: ParsedMedicine): MedicineDraft {
  return {
    form: medicine.form ?? undefined,
    unit: medicine.doseUnit ?? undefined,
    foodTiming: medicine.foodTiming ?? undefined,
    durationDays: medicine.durationDays ?? undefined,
    ...buildSchedule(medicine),
  }
}
