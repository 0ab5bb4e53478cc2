import type { CoreDevice } from './core'

export type * from './core'

/** Everything that needs native code. The phone entry point passes adapters; the preview and tests pass stand-ins. */
export type Device = CoreDevice
