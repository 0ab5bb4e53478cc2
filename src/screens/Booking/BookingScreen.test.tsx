import { onlineManager } from '@tanstack/react-query'
import { act, screen, userEvent } from '@testing-library/react-native'

import { buildAddress } from '../../../dev/fixture-server/builders/account'
import { buildBooking, buildPackage } from '../../../dev/fixture-server/builders/booking'
import { buildRefusal, type FixtureRoutes } from '../../../dev/fixture-server/createFixtureApp'
import { pressButton, pressRadio, renderScreen } from '../../../test/renderScreen'

async function renderBooking(routes: FixtureRoutes = {}) {
  const services = await renderScreen('Booking', { routes })
  await act(async () => services.stores.cart.setState({ packages: [buildPackage()] }))
}

it('prefills the last member and the address last used for them', async () => {
  await renderBooking({
    'GET /addresses': () => ({ items: [buildAddress(), buildAddress({ id: 'address-2', label: "Papa's flat" })] }),
    'GET /booking-defaults': () => ({ items: [{ memberId: 'member-parent', addressId: 'address-2' }] }),
  })

  expect(await screen.findByText('Madhav Deshpande')).toBeOnTheScreen()
  expect(screen.getByText("Papa's flat")).toBeOnTheScreen()
})

it('opens on the first day with a free slot', async () => {
  await renderBooking()

  expect(await screen.findByRole('radio', { name: 'Tomorrow' })).toBeChecked()
})

it('shows the fasting start of the chosen slot as a clock time', async () => {
  await renderBooking()

  await pressRadio('7–8 am')

  expect(screen.getByText('That is from 9:00 pm today.')).toBeOnTheScreen()
})

it('shows a refusal in the words of the server and keeps the chosen slot', async () => {
  await renderBooking({ 'POST /bookings': () => buildRefusal(422, 'slot_below_min_lead_time', 'Pick a later slot') })
  await pressRadio('10–11 am')

  await pressButton('Continue to pay')

  expect(await screen.findByText('Pick a later slot')).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: '10–11 am' })).toBeChecked()
})

it('hides a refusal once the form is changed', async () => {
  await renderBooking({ 'POST /bookings': () => buildRefusal(422, 'slot_below_min_lead_time', 'Pick a later slot') })
  await pressButton('Continue to pay')
  await screen.findByText('Pick a later slot')

  await pressRadio('10–11 am')

  expect(screen.queryByText('Pick a later slot')).toBeNull()
})

it('retries a 5xx with the same idempotency key', async () => {
  await renderBooking({ 'POST /bookings': () => new Response('Bad Gateway', { status: 502 }) })
  await pressButton('Continue to pay')

  await pressButton('Retry')

  const requests = jest
    .mocked(fetch)
    .mock.calls.map(([request]) => request)
    .filter(request => request.method === 'POST')
  const [firstKey, secondKey] = requests.map(request => request.headers.get('Idempotency-Key'))
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey])
})

it('opens the saved booking when the server already has one for this form', async () => {
  await renderBooking({
    'POST /bookings': () => buildRefusal(409, 'booking_already_created', 'Already saved', { bookingId: 'booking-1' }),
    'GET /bookings/{booking_id}': () => buildBooking({ code: 'K-100042' }),
  })

  await pressButton('Continue to pay')

  expect(await screen.findByText('Booking K-100042')).toBeOnTheScreen()
})

it('explains that the pincode of the address is not served', async () => {
  await renderBooking({ 'GET /slots': () => buildRefusal(422, 'pincode_not_served', '') })

  expect(await screen.findByText('Home collection not available here yet')).toBeOnTheScreen()
})

it('disables booking when the phone goes offline', async () => {
  await renderBooking()
  await screen.findByRole('button', { name: 'Continue to pay', disabled: false })

  await act(async () => onlineManager.setOnline(false))

  expect(screen.getByRole('button', { name: 'Continue to pay' })).toBeDisabled()
})

it('preselects the first slot that leaves time to fast', async () => {
  const elevenPmIst = new Date('2027-01-11T17:30:00Z')
  const services = await renderScreen('Booking', { device: { clock: { getNow: () => elevenPmIst } } })

  await act(async () => services.stores.cart.setState({ packages: [buildPackage({ fastingHours: 10 })] }))

  expect(await screen.findByRole('radio', { name: '9–10 am' })).toBeChecked()
})

it('asks for a slot after the day is changed', async () => {
  await renderBooking()

  await pressRadio('Today')

  expect(screen.getByRole('button', { name: 'Pick a slot' })).toBeDisabled()
})

it('totals the current price of a package that was added at another', async () => {
  await renderBooking({ 'GET /packages/{package_id}': () => buildPackage({ offerPricePaise: 159_900 }) })

  expect(await screen.findByText('You save ₹1,900')).toBeOnTheScreen()
})

it('makes adding an address the main action while there is none', async () => {
  await renderBooking({ 'GET /addresses': () => ({ items: [] }) })
  const [, footerButton] = await screen.findAllByRole('button', { name: 'Add an address' })

  await userEvent.press(footerButton)

  expect(await screen.findByRole('button', { name: 'Save address' })).toBeOnTheScreen()
})
