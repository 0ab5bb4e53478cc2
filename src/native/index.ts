import type { Device } from '@/shared/device'

import { coreDevice } from './coreDevice'
import { documentDevice } from './documentDevice'
import { healthDevice } from './healthDevice'
import { nearbyDevice } from './nearbyDevice'
import { notificationDevice } from './notificationDevice'
import { createPushDevice } from './pushDevice'
import { scanDevice } from './scanDevice'

export { applyAppearance } from './applyAppearance'

export function createNativeDevice(apiUrl: string): Device {
  return {
    ...coreDevice,
    ...documentDevice,
    ...healthDevice,
    ...nearbyDevice,
    ...notificationDevice,
    ...scanDevice,
    ...createPushDevice(apiUrl),
  }
}
