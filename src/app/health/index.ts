import { createSelectedMetricStore } from '@/entities/health-sample'
import { createSeenTierStore } from '@/features/celebrate-tier'
import { createHealthSyncStore } from '@/features/sync-health'
import type { Services } from '@/shared/services'

export { HealthEffects } from './HealthEffects'

export function createHealthStores() {
  return {
    healthSync: createHealthSyncStore(),
    seenTier: createSeenTierStore(),
    selectedMetric: createSelectedMetricStore(),
  }
}

export function startHealthEffects({ auth, device }: Services): void {
  auth.onAccountRemoved(device.pdfWriter.deletePdfs)
}
