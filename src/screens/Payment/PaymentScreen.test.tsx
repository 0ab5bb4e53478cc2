import { act, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { FakePushGateway } from '../../../dev/FakePushGateway'
import { buildBooking } from '../../../dev/fixture-server/builders/booking'
import { pressButton, renderScreen } from '../../../test/renderScreen'

const CORRECTED_BOOKING = buildBooking({ amountPaise: 180_000 })

function CheckoutView() {
  return <Text>Card page</Text>
}

async function renderPayment(booking = buildBooking()) {
  const pushGateway = new FakePushGateway()
  const getBooking = jest.fn(() => booking)
  await renderScreen('Payment', {
    params: { bookingId: booking.id },
    routes: {
      'GET /bookings/{booking_id}': getBooking,
      'POST /bookings/{booking_id}/payment': () => ({
        checkoutUrl: '',
        returnUrl: '',
        amountPaise: getBooking().amountPaise,
      }),
    },
    device: { CheckoutView, pushGateway },
  })
  await screen.findByText('Bill')
  return { getBooking, pushGateway }
}

async function pressPay(amount) {
  await pressButton(`Pay ${amount} by card`)
  await act(() => jest.advanceTimersByTimeAsync(0))
}

it('asks again before opening a card page for an amount that was not shown', async () => {
  const { getBooking } = await renderPayment()
  getBooking.mockReturnValue(CORRECTED_BOOKING)

  await pressPay('₹1,499')

  expect(await screen.findByRole('button', { name: 'Pay ₹1,800 by card' })).toBeEnabled()
  expect(screen.queryByText('Card page')).toBeNull()
})

it('opens the card page once the corrected amount is accepted', async () => {
  const { getBooking } = await renderPayment()
  getBooking.mockReturnValue(CORRECTED_BOOKING)
  await pressPay('₹1,499')

  await pressPay('₹1,800')

  expect(await screen.findByText('Card page')).toBeOnTheScreen()
})

it('closes the card page when staff correct the price', async () => {
  const { getBooking, pushGateway } = await renderPayment()
  await pressPay('₹1,499')
  await screen.findByText('Card page')
  getBooking.mockReturnValue(CORRECTED_BOOKING)

  await act(async () => pushGateway.emitMessage({ topic: 'bookings', recordId: 'booking-1' }))

  expect(await screen.findByText('Our team has corrected the price')).toBeOnTheScreen()
})

it('offers a new slot in place of Pay when the slot is too close', async () => {
  await renderPayment(buildBooking({ slotStart: '2027-01-11T04:30:00Z', needsNewSlot: true }))

  await pressButton('Pick a new slot')

  expect(await screen.findByRole('button', { name: 'Move to this slot' })).toBeOnTheScreen()
})
