import { createCartStore } from '@/entities/lab-package'
import type { Services } from '@/shared/services'

import { startLiveUpdates } from './liveUpdates'

export function createBookingStores() {
  return { cart: createCartStore() }
}

export function startBookingEffects(services: Services): void {
  startLiveUpdates(services)
  services.auth.onAccountRemoved(services.device.deleteDocuments)
}
