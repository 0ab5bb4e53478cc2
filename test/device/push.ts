import type { PushDevice } from '@/shared/device'

import { FakePushGateway } from '../../dev/FakePushGateway'

export function createPushTestDevice(): PushDevice {
  return { pushGateway: new FakePushGateway() }
}
