import { screen } from '@testing-library/react-native'

import { buildPackage } from '../../dev/fixture-server/builders/booking'
import { buildPage, buildRefusal } from '../../dev/fixture-server/createFixtureApp'
import { buildNetworkMonitor } from '../../test/device/core'
import { pressButton, renderTab } from '../../test/renderScreen'

it('recovers from a render error by starting again on Home', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {})
  await renderTab('Home', { routes: { 'GET /packages': () => buildPage([buildPackage({ name: {} })]) } })
  await pressButton('Book a test')

  await pressButton('Start again')

  expect(await screen.findByText('Good morning, Asha')).toBeOnTheScreen()
  logError.mockRestore()
})

it('explains that it cannot load when offline with nothing cached', async () => {
  await renderTab('Home', { device: { networkMonitor: buildNetworkMonitor({ isOnline: false }) } })

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen()
})

it('says why the sign-in screen returns when the token is revoked', async () => {
  await renderTab('Home', {
    routes: { 'GET /members': () => buildRefusal(401, 'token_revoked', 'You were signed out.') },
  })

  expect(await screen.findByText('You were signed out.')).toBeOnTheScreen()
})
