import type { NetworkMonitor } from '@/shared/device'

import { phoneSettings } from '../preview/phoneSettings'

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine && !phoneSettings.getState().isAirplaneMode)
    const unsubscribeFromSettings = phoneSettings.subscribe(notifyListener)
    window.addEventListener('online', notifyListener)
    window.addEventListener('offline', notifyListener)
    notifyListener()
    return () => {
      unsubscribeFromSettings()
      window.removeEventListener('online', notifyListener)
      window.removeEventListener('offline', notifyListener)
    }
  },
}

export function blockRequestsInAirplaneMode(): void {
  const browserFetch = window.fetch.bind(window)
  window.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : String(input)
    const isBlocked = phoneSettings.getState().isAirplaneMode && url.startsWith('http')
    return isBlocked ? Promise.reject(new TypeError('Network request failed')) : browserFetch(input, init)
  }
}
