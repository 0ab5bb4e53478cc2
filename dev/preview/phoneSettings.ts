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

export const PHONE_POSITIONS = {
  Pune: { lat: 18.52, lng: 73.857 },
  Mumbai: { lat: 19.076, lng: 72.878 },
  Delhi: { lat: 28.614, lng: 77.209 },
  Leh: { lat: 34.164, lng: 77.585 },
  'Turned off': null,
}

/** The state of the simulated phone, which the dev panel and the end-to-end tests change. */
export interface PhoneSettings {
  isAirplaneMode: boolean
  clockOffsetMs: number
  positionName: keyof typeof PHONE_POSITIONS
  deniedPermissions: PermissionName[]
}

export const phoneSettings = createStore<PhoneSettings>()(
  persist(
    (): PhoneSettings => ({ isAirplaneMode: false, clockOffsetMs: 0, positionName: 'Pune', deniedPermissions: [] }),
    {
      name: 'preview.phoneSettings',
    },
  ),
)

// On a phone these change in the system's settings, so the app then returns to the foreground.
phoneSettings.subscribe((settings, previous) => {
  if (settings.deniedPermissions !== previous.deniedPermissions || settings.positionName !== previous.positionName) {
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
  }
})

declare global {
  interface Window {
    phoneSettings: typeof phoneSettings
  }
}

window.phoneSettings = phoneSettings
