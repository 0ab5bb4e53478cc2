import type { CoreDevice } from '@/shared/device'
import { showToast } from '@/shared/ui'

import { version } from '../../package.json'
import { phoneSettings } from '../preview/phoneSettings'
import { CheckoutView } from './CheckoutView'
import { DatePicker } from './DatePicker'
import { networkMonitor } from './networkMonitor'

const TOKEN_KEY = 'preview.token'

export const coreDevice: CoreDevice = {
  appVersion: version,
  clock: { getNow: () => new Date(Date.now() + phoneSettings.getState().clockOffsetMs) },
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  networkMonitor,
  hideSplashScreen: () => {},
  openAppSettings: () => showToast("A phone opens its settings here. Use the dev panel's permission switches."),
  sharePdf: async ({ uri, fileName }) =>
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click(),
  DatePicker,
  CheckoutView,
}
