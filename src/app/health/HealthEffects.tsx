import { TierCelebration } from '@/features/celebrate-tier'
import { useHealthSyncQuery } from '@/features/sync-health'

/** Syncs the health store and celebrates a new tier, whichever tab is open. */
export function HealthEffects() {
  useHealthSyncQuery()

  return <TierCelebration />
}
