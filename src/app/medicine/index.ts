import { createDoseOutboxStore, createDoseSnoozeStore } from '@/entities/medicine'
import { createReminderStores } from '@/features/sync-reminders'

export * from './MedicineEffects'
export * from './startMedicineEffects'

export function createMedicineStores() {
  return { doseOutbox: createDoseOutboxStore(), doseSnoozes: createDoseSnoozeStore(), ...createReminderStores() }
}
