import type { PushDevice } from '@/shared/device'

export function createPushDevice(_apiUrl: string): PushDevice {
  return {}
}
