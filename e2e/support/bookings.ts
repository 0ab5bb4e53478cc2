import type { Schemas } from '@/shared/api'

import { type Account, TEST_CARD_NUMBER } from './server'

export async function createPendingBooking(
  { api, memberId, addressId }: Account,
  overrides: Partial<Schemas['BookingInput']> = {},
) {
  const packages = await api.GET('/packages', { params: { query: { q: 'Full Body Checkup' } } })
  const slots = await api.GET('/slots', { params: { query: { pincode: '411038' } } })
  // The second day's slots are never under the minimum lead time.
  const { slotStart } = slots.data!.items[7]!
  const booking = await api.POST('/bookings', {
    body: { memberId, addressId, slotStart, packageIds: [packages.data!.items[0]!.id], ...overrides },
  })
  return booking.data!
}

export async function createConfirmedBooking(account: Account) {
  const params = { path: { booking_id: (await createPendingBooking(account)).id } }
  const checkout = await account.api.POST('/bookings/{booking_id}/payment', { params })
  await fetch(checkout.data!.checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ cardNumber: TEST_CARD_NUMBER }),
  })
  const booking = await account.api.POST('/bookings/{booking_id}/payment/verify', { params })
  return booking.data!
}
