import type { Tier } from '@/entities/community'
import { createPersistedStore, type PersistedStore } from '@/shared/services'

interface SeenTierState {
  /** Null until the profile first loads on this phone, so that signing in celebrates nothing. */
  tier: Tier | null
}

declare module '@/shared/services' {
  interface Stores {
    seenTier: PersistedStore<SeenTierState>
  }
}

export function createSeenTierStore() {
  return createPersistedStore<SeenTierState>({ name: 'seenTier', version: 1, initialState: { tier: null } })
}
