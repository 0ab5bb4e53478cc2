import type { NotificationDevice } from '@/shared/device'

export const notificationDevice: NotificationDevice = {}
