import type { NearbyDevice, PositionResult } from '@/shared/device'

export function buildLocationService(result: PositionResult): NearbyDevice['locationService'] {
  return { requestPermission: jest.fn(async () => {}), getPosition: async () => result }
}

export function createNearbyTestDevice(): NearbyDevice {
  return {
    locationService: buildLocationService({ status: 'found', coordinates: { lat: 18.5, lng: 73.8 } }),
    AreaMap: () => null,
  }
}
