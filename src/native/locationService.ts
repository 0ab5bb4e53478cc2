import { Platform } from 'react-native'
import Geolocation from 'react-native-geolocation-service'
import { check, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions'

import type { LocationService, PositionResult } from '@/shared/device'

// The library has no default timeout.
const POSITION_TIMEOUT_MS = 10_000
const MAX_POSITION_AGE_MS = 5 * 60_000

// Android's user may grant the approximate location only, which is enough to search.
const REQUIRED_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
const OPTIONAL_PERMISSIONS = Platform.OS === 'ios' ? [] : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]

export const locationService: LocationService = {
  async requestPermission() {
    await requestMultiple([REQUIRED_PERMISSION, ...OPTIONAL_PERMISSIONS])
  },

  async getPosition() {
    if ((await check(REQUIRED_PERMISSION)) !== RESULTS.GRANTED) {
      return { status: 'denied' }
    }
    return new Promise<PositionResult>(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
        () => resolve({ status: 'unavailable' }),
        // Closing the turn-on-location dialog refocuses the app, which would ask for the position again.
        {
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
          showLocationDialog: false,
          forceRequestLocation: true,
        },
      ),
    )
  },
}
