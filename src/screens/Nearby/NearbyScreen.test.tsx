import { screen } from '@testing-library/react-native'

import { buildProvider } from '../../../dev/fixture-server/builders/provider'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { buildLocationService } from '../../../test/device/nearby'
import { pressButton, renderScreen } from '../../../test/renderScreen'

it.each(['denied', 'unavailable'])('searches near a saved address when the position is %s', async status => {
  await renderScreen('Nearby', { device: { locationService: buildLocationService({ status }) } })

  expect(await screen.findByText('Near Home, Pune 411038')).toBeOnTheScreen()
})

it('asks for a place when location is denied and no address is saved', async () => {
  await renderScreen('Nearby', {
    device: { locationService: buildLocationService({ status: 'denied' }) },
    routes: { 'GET /saved-locations': () => ({ items: [] }) },
  })

  expect(await screen.findByRole('button', { name: 'Choose a place' })).toBeOnTheScreen()
})

it('keeps the list when the phone has no map', async () => {
  await renderScreen('Nearby', { device: { AreaMap: null } })

  expect(await screen.findByText('Dr Neha Joshi')).toBeOnTheScreen()
})

it('widens an empty search to the next radius', async () => {
  await renderScreen('Nearby', {
    routes: { 'GET /providers': ({ params }) => buildPage(params.radius === '10' ? [buildProvider()] : []) },
  })

  await pressButton('Search within 10 km')

  expect(await screen.findByText('Dr Neha Joshi')).toBeOnTheScreen()
})
