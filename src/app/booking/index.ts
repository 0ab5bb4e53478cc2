import { createCartStore } from '@/entities/lab-package'
import type { Services } from '@/shared/services'

export function createBookingStores() {
  return { cart: createCartStore() }
}

export function startBookingEffects(services: Services): void {
  services.auth.onAccountRemoved(services.device.deleteDocuments)
}
