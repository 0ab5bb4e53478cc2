import { focusManager } from '@tanstack/react-query'
import { createStore } from 'zustand'
import { persist } from 'zustand/middleware'

import type { NotificationDevice } from '@/shared/device'

import { type PermissionName, phoneSettings } from '../preview/phoneSettings'
import { coreDevice } from './coreDevice'
import { createNotificationCenter, type NotificationCenterState } from './createNotificationCenter'

const TICK_INTERVAL_MS = 500

// Persisted, because a phone keeps its alarms while the app is closed.
export const notificationCenter = createNotificationCenter(
  createStore<NotificationCenterState>()(
    persist((): NotificationCenterState => ({ pending: [], displayed: [] }), { name: 'preview.notifications' }),
  ),
)

function isGranted(permission: PermissionName): boolean {
  return !phoneSettings.getState().deniedPermissions.includes(permission)
}

setInterval(() => {
  const fired = notificationCenter.fireDueNotifications(coreDevice.clock.getNow())
  if (fired.length > 0 && !isGranted('notifications')) {
    notificationCenter.scheduler.cancelDisplayed(fired.map(({ id }) => id))
  }
}, TICK_INTERVAL_MS)

// On a phone, the user changes a permission in Settings and then returns to the app.
phoneSettings.subscribe((settings, previousSettings) => {
  if (settings.deniedPermissions !== previousSettings.deniedPermissions) {
    focusManager.onFocus()
  }
})

export const notificationDevice: NotificationDevice = {
  notifications: {
    ...notificationCenter.scheduler,
    maxReminderCount: 450,
    getPermissions: async () => ({
      notifications: isGranted('notifications'),
      exactAlarms: isGranted('exactAlarms'),
      unrestrictedBattery: isGranted('unrestrictedBattery'),
    }),
    // The dev panel's switch is the user's answer to the prompt.
    requestPermission: async () => {},
    // Acts as a user who grants the permission on the settings page.
    async openSettings(permission) {
      phoneSettings.setState(({ deniedPermissions }) => ({
        deniedPermissions: deniedPermissions.filter(name => name !== permission),
      }))
    },
  },
}
