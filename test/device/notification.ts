import type { NotificationDevice } from '@/shared/device'

export function createNotificationTestDevice(): NotificationDevice {
  return {}
}
