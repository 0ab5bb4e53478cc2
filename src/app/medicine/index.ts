import type { Services } from '@/shared/services'

export function createMedicineStores() {
  return {}
}

export function startMedicineEffects(_services: Services): void {}

export function MedicineEffects() {
  return null
}
