import Geolocation from 'react-native-geolocation-service'
import { check } from 'react-native-permissions'

import { locationService } from './locationService'

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }))

it('translates a fix to coordinates', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess => onSuccess({ coords: { latitude: 18.5, longitude: 73.8 } }))

  expect(await locationService.getPosition()).toEqual({ status: 'found', coordinates: { lat: 18.5, lng: 73.8 } })
})

it('reports a blocked permission as denied', async () => {
  jest.mocked(check).mockResolvedValueOnce('blocked')

  expect(await locationService.getPosition()).toEqual({ status: 'denied' })
})

it('reports location that is turned off as unavailable', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onSuccess, onError) => onError({ code: 5, message: 'Location settings are not satisfied.' }))

  expect(await locationService.getPosition()).toEqual({ status: 'unavailable' })
})
