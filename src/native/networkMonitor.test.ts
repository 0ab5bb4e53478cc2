import NetInfo from '@react-native-community/netinfo'

import { networkMonitor } from './networkMonitor'

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }))

it.each([
  [true, true],
  [null, true],
  [false, false],
])('translates isConnected=%s to isOnline=%s, whatever the reachability', (isConnected, isOnline) => {
  jest.mocked(NetInfo.addEventListener).mockImplementation(emit => emit({ isConnected, isInternetReachable: false }))
  const listener = jest.fn()

  networkMonitor.subscribe(listener)

  expect(listener).toHaveBeenCalledWith(isOnline)
})

it('turns off the reachability probe', () => {
  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall

  expect(reachabilityShouldRun()).toBe(false)
})
