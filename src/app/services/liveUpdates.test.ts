import { focusManager, onlineManager } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { FakePushGateway } from '../../../dev/FakePushGateway'
import { createTestServices } from '../../../test/createTestServices'

const KEY_PREFIXES = ['bookings', 'appointments', 'refills', 'community', 'packages']
const TOPICS = KEY_PREFIXES.slice(0, 4)

async function startServices({ device = {}, isSignedIn = true } = {}) {
  const pushGateway = new FakePushGateway()
  const { auth, queryClient } = await createTestServices({ device: { ...device, pushGateway }, isSignedIn })
  await waitFor(() => expect(pushGateway.registeredToken).not.toBeNull())
  KEY_PREFIXES.forEach(prefix => queryClient.setQueryData([prefix, 'record'], {}))
  const listInvalidatedPrefixes = () =>
    KEY_PREFIXES.filter(prefix => queryClient.getQueryState([prefix, 'record']).isInvalidated)
  return { auth, pushGateway, listInvalidatedPrefixes }
}

beforeEach(() => {
  AppState.currentState = 'active'
})

it('registers the stored token after a restart', async () => {
  const { device } = await createTestServices()

  const { pushGateway } = await startServices({ device, isSignedIn: false })

  expect(pushGateway.registeredToken).toBe('test-token')
})

it('does not register when a notification action starts the app in the background', async () => {
  const pushGateway = new FakePushGateway()
  AppState.currentState = 'background'

  await createTestServices({ device: { pushGateway } })
  await jest.advanceTimersByTimeAsync(0)

  expect(pushGateway.registeredToken).toBeNull()
})

it('invalidates only the queries of the topic of a message', async () => {
  const { pushGateway, listInvalidatedPrefixes } = await startServices()

  pushGateway.emitMessage({ topic: 'refills', recordId: 'refill-1' })

  expect(listInvalidatedPrefixes()).toEqual(['refills'])
})

it('invalidates every topic after a reconnection', async () => {
  const { pushGateway, listInvalidatedPrefixes } = await startServices()

  pushGateway.emitMessage({ topic: 'all' })

  expect(listInvalidatedPrefixes()).toEqual(TOPICS)
})

it('invalidates every topic on resume', async () => {
  const { listInvalidatedPrefixes } = await startServices()
  focusManager.setFocused(false)

  focusManager.setFocused(true)

  expect(listInvalidatedPrefixes()).toEqual(TOPICS)
})

it.each([
  ['at sign-out', auth => auth.signOut()],
  ['in the background', () => focusManager.setFocused(false)],
  ['while offline', () => onlineManager.setOnline(false)],
])('unregisters %s', async (_, changeState) => {
  const { auth, pushGateway } = await startServices()

  await changeState(auth)

  await waitFor(() => expect(pushGateway.registeredToken).toBeNull())
})
