import type { NearbyDevice } from '@/shared/device'

import { PHONE_POSITIONS, phoneSettings } from '../preview/phoneSettings'
import { AreaMap } from './AreaMap'

export const nearbyDevice: NearbyDevice = {
  locationService: {
    requestPermission: async () => {},
    async getPosition() {
      const { deniedPermissions, positionName } = phoneSettings.getState()
      const coordinates = PHONE_POSITIONS[positionName]
      if (deniedPermissions.includes('location')) {
        return { status: 'denied' }
      }
      return coordinates === null ? { status: 'unavailable' } : { status: 'found', coordinates }
    },
  },
  AreaMap,
}
