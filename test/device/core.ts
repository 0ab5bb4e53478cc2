import type { CoreDevice } from '@/shared/device'

import { FIXTURE_NOW } from '../../dev/fixture-server/builders/account'

export function createCoreTestDevice(): CoreDevice {
  let storedToken: string | null = null
  return {
    appVersion: '1.0.0',
    clock: { getNow: () => new Date(FIXTURE_NOW) },
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async token => {
        storedToken = token
      },
      deleteToken: async () => {
        storedToken = null
      },
    },
    networkMonitor: buildNetworkMonitor({ isOnline: true }),
    hideSplashScreen: () => {},
    openAppSettings: () => {},
    sharePdf: async () => {},
    DatePicker: () => null,
    CheckoutView: () => null,
  }
}

export function buildNetworkMonitor({ isOnline }: { isOnline: boolean }): CoreDevice['networkMonitor'] {
  return {
    subscribe(listener) {
      listener(isOnline)
      return () => {}
    },
  }
}
