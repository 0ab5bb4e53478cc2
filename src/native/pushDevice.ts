import type { PushDevice, PushMessage } from '@/shared/device'

const TOKEN_REJECTED_CLOSE_CODE = 1008
const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 30_000

/** Exponential backoff. The jitter keeps phones from reconnecting together after a server restart. */
function computeReconnectDelayMs(failureCount: number): number {
  return Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2)
}

/** A PushGateway over the server's WebSocket. The preview runs it too, so it uses no React Native module. */
export function createPushDevice(apiUrl: string): PushDevice {
  const handlers: ((message: PushMessage) => void)[] = []
  let currentSocket: WebSocket | null = null
  let reconnectTimer: ReturnType<typeof setTimeout> | null = null
  let failureCount = 0

  function emitMessage(message: PushMessage) {
    handlers.forEach(handler => handler(message))
  }

  function openSocket(token: string) {
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/push`)
    currentSocket = socket
    socket.onopen = () => socket.send(JSON.stringify({ token }))
    socket.onmessage = event => {
      failureCount = 0
      emitMessage(JSON.parse(event.data))
    }
    socket.onclose = event => {
      if (event.code === TOKEN_REJECTED_CLOSE_CODE) {
        // The refetch is answered with 401, which ends the session.
        emitMessage({ topic: 'all' })
      } else {
        reconnectTimer = setTimeout(() => openSocket(token), computeReconnectDelayMs(failureCount))
        failureCount += 1
      }
    }
  }

  function closeSocket() {
    failureCount = 0
    if (reconnectTimer !== null) {
      clearTimeout(reconnectTimer)
    }
    if (currentSocket !== null) {
      const socket = currentSocket
      currentSocket = null
      socket.onclose = null
      // Android ignores close() on a socket that is still connecting.
      socket.onopen = () => socket.close()
      socket.close()
    }
  }

  return {
    pushGateway: {
      register(token) {
        closeSocket()
        openSocket(token)
      },
      unregister: closeSocket,
      onMessage: handler => handlers.push(handler),
    },
  }
}
