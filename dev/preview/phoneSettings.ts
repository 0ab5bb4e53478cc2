import { createStore } from 'zustand'
import { persist } from 'zustand/middleware'

export const PERMISSION_LABELS = {
  notifications: 'Notifications',
  exactAlarms: 'Exact alarms',
  unrestrictedBattery: 'Unrestricted battery',
  camera: 'Camera',
  location: 'Location',
  health: 'Health store',
}

export type PermissionName = keyof typeof PERMISSION_LABELS

/** The state of the simulated phone, which the dev panel and the end-to-end tests change. */
export interface PhoneSettings {
  isAirplaneMode: boolean
  clockOffsetMs: number
  deniedPermissions: PermissionName[]
}

export const phoneSettings = createStore<PhoneSettings>()(
  persist((): PhoneSettings => ({ isAirplaneMode: false, clockOffsetMs: 0, deniedPermissions: [] }), {
    name: 'preview.phoneSettings',
  }),
)

declare global {
  interface Window {
    phoneSettings: typeof phoneSettings
  }
}

window.phoneSettings = phoneSettings
