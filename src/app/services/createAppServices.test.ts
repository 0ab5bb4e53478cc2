import { buildPackage } from '../../../dev/fixture-server/builders/booking'
import { buildRefusal } from '../../../dev/fixture-server/createFixtureApp'
import { createTestServices } from '../../../test/createTestServices'
import { createCoreTestDevice } from '../../../test/device/core'

async function createServicesWithRejectedToken(errorCode) {
  const services = await createTestServices({ routes: { 'GET /addresses': () => buildRefusal(401, errorCode, '') } })
  services.stores.cart.setState({ packages: [buildPackage()] })
  await Promise.allSettled([services.api.GET('/addresses')])
  return services
}

function getSessionState({ auth, stores }) {
  return { status: auth.store.getState().status, cartSize: stores.cart.getState().packages.length }
}

it('keeps account data when the token expires', async () => {
  const services = await createServicesWithRejectedToken('token_expired')

  expect(getSessionState(services)).toEqual({ status: 'expired', cartSize: 1 })
})

it('clears account data when the token is revoked', async () => {
  const services = await createServicesWithRejectedToken('token_revoked')

  expect(getSessionState(services)).toEqual({ status: 'signedOut', cartSize: 0 })
})

it('clears account data when another account signs in after expiry', async () => {
  const services = await createServicesWithRejectedToken('token_expired')

  await services.auth.signIn({ token: 'other-token', userId: 'other-user' })

  expect(getSessionState(services)).toEqual({ status: 'signedIn', cartSize: 0 })
})

it('keeps preferences after sign-out', async () => {
  const { auth, stores } = await createTestServices()
  stores.preferences.setState({ appearance: 'dark' })

  await auth.signOut()

  expect(stores.preferences.getState().appearance).toBe('dark')
})

it('deletes a token left in the keychain by an earlier installation', async () => {
  const { tokenStorage } = createCoreTestDevice()
  await tokenStorage.writeToken('old-token')

  await createTestServices({ isSignedIn: false, device: { tokenStorage } })

  expect(await tokenStorage.readToken()).toBeNull()
})

it('stays signed in when the keychain cannot be read after a restart', async () => {
  await createTestServices()
  const tokenStorage = {
    ...createCoreTestDevice().tokenStorage,
    readToken: () => Promise.reject(new Error('Keychain is locked')),
  }
  const { api, auth } = await createTestServices({ isSignedIn: false, device: { tokenStorage } })

  await Promise.allSettled([api.GET('/me')])

  expect(auth.store.getState().status).toBe('signedIn')
})
