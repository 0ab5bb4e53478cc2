import type { HealthMetric } from '@/shared/device'
import { createPersistedStore, type PersistedStore } from '@/shared/services'

interface HealthSyncState {
  /** Nothing is read until this account presses Connect, even if the phone granted access to an earlier one. */
  isAccessRequested: boolean
  /** The IST date of each metric's last sync. A metric is absent until the store returns a reading of it. */
  syncDateByMetric: Partial<Record<HealthMetric, string>>
  syncedAt: string | null
  /** The finished fraction of the running sync. */
  progress: number
}

declare module '@/shared/services' {
  interface Stores {
    healthSync: PersistedStore<HealthSyncState>
  }
}

export function createHealthSyncStore() {
  return createPersistedStore<HealthSyncState>({
    name: 'healthSync',
    version: 1,
    initialState: { isAccessRequested: false, syncDateByMetric: {}, syncedAt: null, progress: 0 },
  })
}
