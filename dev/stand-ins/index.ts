import type { Device } from '@/shared/device'

import { coreDevice } from './coreDevice'
import { documentDevice } from './documentDevice'
import { healthDevice } from './healthDevice'
import { notificationDevice } from './notificationDevice'
import { createPushDevice } from './pushDevice'

export function createPreviewDevice(apiUrl: string): Device {
  return { ...coreDevice, ...documentDevice, ...healthDevice, ...notificationDevice, ...createPushDevice(apiUrl) }
}
