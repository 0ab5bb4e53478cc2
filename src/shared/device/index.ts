import type { CoreDevice } from './core'
import type { DocumentDevice } from './document'
import type { HealthDevice } from './health'
import type { NearbyDevice } from './nearby'
import type { NotificationDevice } from './notification'
import type { PushDevice } from './push'
import type { ScanDevice } from './scan'

export * from './core'
export * from './document'
export * from './health'
export * from './nearby'
export * from './notification'
export * from './push'
export * from './scan'

/** Everything that needs native code. The phone entry point passes adapters; the preview and tests pass stand-ins. */
export type Device = CoreDevice &
  DocumentDevice &
  HealthDevice &
  NearbyDevice &
  NotificationDevice &
  PushDevice &
  ScanDevice
