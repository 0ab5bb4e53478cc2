import type { PushGateway, PushMessage } from '@/shared/device'

/** A PushGateway that delivers only the messages that a test emits. */
export class FakePushGateway implements PushGateway {
  registeredToken: string | null = null
  private readonly handlers: ((message: PushMessage) => void)[] = []

  register(token: string): void {
    this.registeredToken = token
  }

  unregister(): void {
    this.registeredToken = null
  }

  onMessage(handler: (message: PushMessage) => void): void {
    this.handlers.push(handler)
  }

  /** Delivers `message` if a token is registered, as the server would. */
  emitMessage(message: PushMessage): void {
    if (this.registeredToken !== null) {
      this.handlers.forEach(handler => handler(message))
    }
  }
}
