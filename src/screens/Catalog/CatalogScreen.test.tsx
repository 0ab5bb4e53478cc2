import { act, screen, userEvent } from '@testing-library/react-native'

import { buildPackage } from '../../../dev/fixture-server/builders/booking'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { fillField, pressButton, renderTab } from '../../../test/renderScreen'

const SEARCH_LABEL = 'Search CBC, thyroid, sugar…'

it('totals the offer prices in the cart', async () => {
  await renderTab('Tests')

  await pressButton('Add Full Body Checkup')
  await pressButton('Add Diabetes Care')

  expect(screen.getByText('2 packages · ₹2,148')).toBeOnTheScreen()
})

it('sends one search for a quickly typed word', async () => {
  const listPackages = jest.fn(() => buildPage([]))
  await renderTab('Tests', { routes: { 'GET /packages': listPackages } })

  await userEvent.type(await screen.findByLabelText(SEARCH_LABEL), 'thyroid')
  await act(() => jest.advanceTimersByTimeAsync(1000))
  await screen.findByText('No tests found')

  expect(listPackages.mock.calls.map(([request]) => request.params.q)).toEqual(['', 'thyroid'])
})

it('ignores a late reply to an earlier search', async () => {
  const delaysMs = { '': 0, liver: 3000, kidney: 0 }
  const listPackages = ({ params }) =>
    new Promise(resolve =>
      setTimeout(resolve, delaysMs[params.q], buildPage([buildPackage({ name: `Result ${params.q}` })])),
    )
  await renderTab('Tests', { routes: { 'GET /packages': listPackages } })
  await fillField(SEARCH_LABEL, 'liver')
  await act(() => jest.advanceTimersByTimeAsync(500))

  await fillField(SEARCH_LABEL, 'kidney')
  await screen.findByText('Result kidney')
  await act(() => jest.advanceTimersByTimeAsync(5000))

  expect(screen.getByText(/^Result/)).toHaveTextContent('Result kidney')
})

it('warns that the pincode of the profile is not served', async () => {
  await renderTab('Tests', { routes: { 'GET /coverage': () => ({ pincode: '411038', isServed: false, city: null }) } })

  expect(await screen.findByText('Home collection not available here yet')).toBeOnTheScreen()
})

it('loads the list on Retry after a server failure', async () => {
  const listPackages = jest.fn(() => new Response('', { status: 500 }))
  await renderTab('Tests', { routes: { 'GET /packages': listPackages } })
  await screen.findByText("Couldn't load this")
  listPackages.mockReturnValue(buildPage([buildPackage()]))

  await pressButton('Retry')

  expect(await screen.findByText('Full Body Checkup')).toBeOnTheScreen()
})

it('offers to book a search with no result as a typed test', async () => {
  const services = await renderTab('Tests', { routes: { 'GET /packages': () => buildPage([]) } })
  await fillField(SEARCH_LABEL, 'Serum copper')

  await pressButton('Book by this name')

  await screen.findByText('Book home collection')
  expect(services.stores.cart.getState().customTests).toEqual(['Serum copper'])
})

it('refuses a 21st package', async () => {
  const services = await renderTab('Tests')
  const packages = Array.from({ length: 20 }, (_, index) => buildPackage({ id: `other-package-${index}` }))
  await act(async () => services.stores.cart.setState({ packages }))

  await pressButton('Add Diabetes Care')

  expect(await screen.findByText(/One booking takes up to 20/)).toBeOnTheScreen()
  expect(services.stores.cart.getState().packages).toEqual(packages)
})
