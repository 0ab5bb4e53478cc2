import type { Schemas } from '@/shared/api'

/** Names what changed. The topic 'all' follows each connection, because messages may have been missed. */
export type PushMessage = Schemas['PushMessage'] | Schemas['ResyncMessage']

export interface PushGateway {
  /** Starts delivery for the session `token`, replacing any earlier registration. */
  register(token: string): void
  unregister(): void
  onMessage(handler: (message: PushMessage) => void): void
}

export interface PushDevice {
  pushGateway: PushGateway
}
