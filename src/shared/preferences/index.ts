import { useStore } from 'zustand'

import type { Language } from '@/shared/i18n'
import { createPersistedStore, type PersistedStore, useServices } from '@/shared/services'

export const APPEARANCES = ['system', 'light', 'dark'] as const

/** Settings of the phone, not of the account: they survive sign-out. */
interface Preferences {
  appearance: (typeof APPEARANCES)[number]
  language: Language
}

export type PreferencesStore = PersistedStore<Preferences>

export function createPreferencesStore(): PreferencesStore {
  return createPersistedStore<Preferences>({
    name: 'preferences',
    version: 1,
    initialState: { appearance: 'system', language: 'en' },
  })
}

export function usePreferences(): Preferences {
  return useStore(useServices().stores.preferences)
}
