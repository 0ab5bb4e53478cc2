import type { Device } from '@/shared/device'

import { coreDevice } from './coreDevice'

export function createNativeDevice(): Device {
  return { ...coreDevice }
}
