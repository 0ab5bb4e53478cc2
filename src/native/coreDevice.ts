import { Linking } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { getVersion } from 'react-native-device-info'

import type { CoreDevice } from '@/shared/device'

import { CheckoutView } from './CheckoutView'
import { DatePicker } from './DatePicker'
import { networkMonitor } from './networkMonitor'
import { sharePdf } from './sharePdf'
import { tokenStorage } from './tokenStorage'

export const coreDevice: CoreDevice = {
  appVersion: getVersion(),
  clock: { getNow: () => new Date() },
  tokenStorage,
  networkMonitor,
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  openAppSettings: () => Linking.openSettings(),
  sharePdf,
  DatePicker,
  CheckoutView,
}
