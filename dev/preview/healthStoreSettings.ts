import { createStore } from 'zustand'
import { persist } from 'zustand/middleware'

export const HEALTH_STORE_MODE_LABELS = {
  working: 'Working',
  partlyGranted: 'Only steps and heart rate allowed',
  empty: 'No data, as after a denial on iOS',
  failing: 'Reads fail',
  outdated: 'Outdated',
  missing: 'Missing',
}

export type HealthStoreMode = keyof typeof HEALTH_STORE_MODE_LABELS

interface HealthStoreSettings {
  mode: HealthStoreMode
}

export const healthStoreSettings = createStore<HealthStoreSettings>()(
  persist((): HealthStoreSettings => ({ mode: 'working' }), { name: 'preview.healthStoreSettings' }),
)

declare global {
  interface Window {
    healthStoreSettings: typeof healthStoreSettings
  }
}

window.healthStoreSettings = healthStoreSettings
