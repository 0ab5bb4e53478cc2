import { createStore } from 'zustand'

import type { NotificationDevice, NotificationPermissions, Notifications } from '@/shared/device'

import { createNotificationCenter, type NotificationCenterState } from '../../dev/stand-ins/createNotificationCenter'

/** Notifications with iOS's budget, which fire only when a test calls `center.fireDueNotifications`. */
export function createTestNotifications(permissions: Partial<NotificationPermissions> = {}) {
  const center = createNotificationCenter(createStore<NotificationCenterState>(() => ({ pending: [], displayed: [] })))
  const notifications: Notifications = {
    ...center.scheduler,
    maxReminderCount: 56,
    getPermissions: async () => ({ notifications: true, exactAlarms: true, unrestrictedBattery: true, ...permissions }),
    requestPermission: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
  }
  return { center, notifications }
}

export function createNotificationTestDevice(): NotificationDevice {
  return { notifications: createTestNotifications().notifications }
}
