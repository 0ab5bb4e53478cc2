import { screen } from '@testing-library/react-native'

import { buildConfirmedBooking, buildDaySlots } from '../../../dev/fixture-server/builders/booking'
import { buildRefusal } from '../../../dev/fixture-server/createFixtureApp'
import { pressButton, pressRadio, renderScreen } from '../../../test/renderScreen'

function renderReschedule(routes = {}) {
  return renderScreen('Reschedule', {
    params: { bookingId: 'booking-1' },
    routes: { 'GET /bookings/{booking_id}': () => buildConfirmedBooking(), ...routes },
  })
}

it('opens on the current slot, which cannot be submitted', async () => {
  await renderReschedule()

  expect(await screen.findByRole('button', { name: 'This is your current slot' })).toBeDisabled()
})

it('marks a slot as full once the server has refused it', async () => {
  const listSlots = jest.fn(() => ({ items: buildDaySlots('2027-01-12', 'available') }))
  await renderReschedule({
    'GET /slots': listSlots,
    'POST /bookings/{booking_id}/reschedule': () => buildRefusal(409, 'slot_at_capacity', 'Just filled up'),
  })
  await pressRadio('9–10 am')
  listSlots.mockReturnValue({ items: buildDaySlots('2027-01-12', 'at_capacity') })

  await pressButton('Move to this slot')

  expect(await screen.findByRole('radio', { name: '9–10 am · Full' })).toBeOnTheScreen()
})
