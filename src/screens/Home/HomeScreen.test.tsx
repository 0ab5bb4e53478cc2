import { screen } from '@testing-library/react-native'

import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { pressButton, renderTab } from '../../../test/renderScreen'

async function renderDuringOutage() {
  const server = { isAvailable: false }
  const listNothing = () => (server.isAvailable ? buildPage([]) : new Response(null, { status: 503 }))
  await renderTab('Home', { routes: { 'GET /medicines': listNothing, 'GET /bookings': listNothing } })
  await screen.findByRole('heading', { name: "Couldn't load this" })
  return server
}

it('offers one Retry during an outage', async () => {
  await renderDuringOutage()

  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1)
})

it('loads every section on Retry after an outage', async () => {
  const server = await renderDuringOutage()
  server.isAvailable = true

  await pressButton('Retry')

  expect(await screen.findByText('No medicines yet')).toBeOnTheScreen()
  expect(await screen.findByText('No tests booked')).toBeOnTheScreen()
})
