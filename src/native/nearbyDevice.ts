import { Platform } from 'react-native'

import type { NearbyDevice } from '@/shared/device'

import { AreaMap } from './AreaMap'
import { locationService } from './locationService'

// Babel replaces this variable with its value at build time.
declare const process: { env: { GOOGLE_MAPS_API_KEY?: string } }

// Mounting a map on Android without a key crashes the app.
const hasMap = Platform.OS === 'ios' || Boolean(process.env.GOOGLE_MAPS_API_KEY)

export const nearbyDevice: NearbyDevice = { locationService, AreaMap: hasMap ? AreaMap : null }
