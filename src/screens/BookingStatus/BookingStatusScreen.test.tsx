import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import {
  buildBooking,
  buildConfirmedBooking,
  buildRefundedBooking,
  buildReportedBooking,
} from '../../../dev/fixture-server/builders/booking'
import { pressButton, renderScreen } from '../../../test/renderScreen'

function renderStatus(booking, device = {}) {
  return renderScreen('BookingStatus', {
    params: { bookingId: booking.id },
    routes: { 'GET /bookings/{booking_id}': () => booking },
    device,
  })
}

it('offers Pay and Cancel with 20 minutes left, 10 minutes after booking', async () => {
  await renderStatus(buildBooking({ paymentDueAt: '2027-01-11T04:00:00Z' }), {
    clock: { getNow: () => new Date('2027-01-11T03:40:00Z') },
  })

  expect(await screen.findByText('Your slot is held for 20:00')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pay ₹1,499' })).toBeEnabled()
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeEnabled()
})

it('asks for a quote to be paid before its fasting time starts', async () => {
  await renderStatus(
    buildBooking({ quotedAt: '2027-01-11T03:30:00Z', paymentDueAt: '2027-01-12T03:30:00Z', minLeadHours: 10 }),
  )

  expect(await screen.findByText('Pay by 9:00 pm today to keep this slot')).toBeOnTheScreen()
})

it('explains the refund of a payment that arrived after expiry', async () => {
  await renderStatus(buildRefundedBooking({ cancelReason: 'payment_expired', confirmedAt: null }))

  expect(await screen.findByText(/Your payment arrived after the booking had ended/)).toBeOnTheScreen()
})

it('books again without the packages that are no longer offered', async () => {
  const services = await renderStatus(buildRefundedBooking({ packageIds: ['package-1', 'withdrawn-package'] }))

  await pressButton('Book again')

  await screen.findByText('Book home collection')
  expect(services.stores.cart.getState().packages.map(({ id }) => id)).toEqual(['package-1'])
})

it('books a finished booking again with its typed tests and prescription', async () => {
  const contents = { customTests: ['Serum ferritin'], prescriptionFileId: 'file-1' }
  const services = await renderStatus(buildReportedBooking(contents))

  await pressButton('Book again')

  await screen.findByText('Book home collection')
  expect(services.stores.cart.getState()).toMatchObject(contents)
})

it('dials the collector', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderStatus(
    buildConfirmedBooking({
      state: 'collector_assigned',
      collectorName: 'Ravi Pawar',
      collectorPhone: '+919822055555',
    }),
  )

  await pressButton('Call Ravi Pawar')

  expect(openUrl).toHaveBeenCalledWith('tel:+919822055555')
})

it('does not offer Book again for a deleted member', async () => {
  await renderStatus(buildRefundedBooking({ memberId: null }))
  await screen.findByText('Booking cancelled')

  expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull()
})

it('explains the refund of a price that was corrected before it was paid', async () => {
  await renderStatus(buildBooking({ amountPaise: 90_000, refund: buildRefundedBooking().refund }))

  expect(await screen.findByText(/The price had changed by the time you paid/)).toBeOnTheScreen()
})

it('says what to do once a slot has ended with no collection', async () => {
  await renderStatus(buildConfirmedBooking({ slotStart: '2027-01-11T01:30:00Z' }))

  expect(await screen.findByText(/If no sample was taken, cancel for a full refund/)).toBeOnTheScreen()
})
