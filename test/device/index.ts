import type { Device } from '@/shared/device'

import { createCoreTestDevice } from './core'

export function createTestDevice(): Device {
  return { ...createCoreTestDevice() }
}
