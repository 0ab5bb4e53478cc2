import type { PushDevice } from '@/shared/device'

export function createPushTestDevice(): PushDevice {
  return {}
}
