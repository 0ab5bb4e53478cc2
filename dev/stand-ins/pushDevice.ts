import { createPushDevice as createWebSocketDevice } from '@/native/pushDevice'
import type { PushDevice } from '@/shared/device'

import { phoneSettings } from '../preview/phoneSettings'

/** The phone's WebSocket gateway, disconnected while airplane mode is on. */
export function createPushDevice(apiUrl: string): PushDevice {
  const { pushGateway } = createWebSocketDevice(apiUrl)
  let registeredToken: string | null = null

  function setToken(token: string | null) {
    registeredToken = token
    if (token === null || phoneSettings.getState().isAirplaneMode) {
      pushGateway.unregister()
    } else {
      pushGateway.register(token)
    }
  }

  phoneSettings.subscribe((settings, previousSettings) => {
    if (settings.isAirplaneMode !== previousSettings.isAirplaneMode) {
      setToken(registeredToken)
    }
  })
  return { pushGateway: { ...pushGateway, register: setToken, unregister: () => setToken(null) } }
}
