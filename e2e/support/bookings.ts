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

export async function startCheckout({ api }: Account, bookingId: string) {
  const checkout = await api.POST('/bookings/{booking_id}/payment', { params: { path: { booking_id: bookingId } } })
  return checkout.data!.checkoutUrl
}

export async function submitTestCard(checkoutUrl: string) {
  await fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ cardNumber: TEST_CARD_NUMBER }) })
}

export async function createConfirmedBooking(account: Account) {
  const { id } = await createPendingBooking(account)
  await submitTestCard(await startCheckout(account, id))
  const params = { path: { booking_id: id } }
  return (await account.api.POST('/bookings/{booking_id}/payment/verify', { params })).data!
}
