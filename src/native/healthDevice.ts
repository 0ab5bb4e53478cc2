import { Platform } from 'react-native'

import type { HealthDevice } from '@/shared/device'

import { healthConnectStore } from './healthConnectStore'
import { healthKitStore } from './healthKitStore'
import { pdfWriter } from './pdfWriter'

export const healthDevice: HealthDevice = {
  healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore,
  pdfWriter,
}
