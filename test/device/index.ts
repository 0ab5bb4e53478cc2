import type { Device } from '@/shared/device'

import { createCoreTestDevice } from './core'
import { createDocumentTestDevice } from './document'
import { createHealthTestDevice } from './health'
import { createNearbyTestDevice } from './nearby'
import { createNotificationTestDevice } from './notification'
import { createPushTestDevice } from './push'
import { createScanTestDevice } from './scan'

export function createTestDevice(): Device {
  return {
    ...createCoreTestDevice(),
    ...createDocumentTestDevice(),
    ...createHealthTestDevice(),
    ...createNearbyTestDevice(),
    ...createNotificationTestDevice(),
    ...createPushTestDevice(),
    ...createScanTestDevice(),
  }
}
