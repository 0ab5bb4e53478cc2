import type { Device } from '@/shared/device'

import { coreDevice } from './coreDevice'

export function createPreviewDevice(): Device {
  return { ...coreDevice }
}
