import type { Schemas } from '@/shared/api'

import {
  buildBooking,
  buildConfirmedBooking,
  buildDaySlots,
  buildPackage,
  buildRefundedBooking,
  buildUnpricedBooking,
} from '../builders/booking'
import { buildPage, findById, type FixtureRoutes } from '../createFixtureApp'

const PACKAGES = [
  buildPackage(),
  buildPackage({
    id: 'package-2',
    name: 'Diabetes Care',
    category: 'diabetes',
    listPricePaise: 120_000,
    offerPricePaise: 64_900,
    discountPercent: 46,
    fastingHours: 8,
  }),
]

export function createBookingRoutes(baseUrl: string): FixtureRoutes {
  let bookings: Schemas['BookingResponse'][] = []

  function storeBooking(booking: Schemas['BookingResponse']) {
    bookings = [booking]
    return booking
  }

  return {
    'GET /packages': () => buildPage(PACKAGES),
    'GET /packages/{package_id}': ({ params }) => findById(PACKAGES, params.package_id),
    'GET /slots': () => ({
      items: [...buildDaySlots('2027-01-11', 'below_min_lead_time'), ...buildDaySlots('2027-01-12', 'available')],
    }),
    'GET /booking-defaults': () => ({ items: [] }),
    'GET /bookings': ({ params }) => buildPage(params.scope === 'reports' ? [] : bookings),
    'GET /bookings/{booking_id}': ({ params }) => findById(bookings, params.booking_id),
    'POST /files': () => ({
      id: 'file-1',
      kind: 'prescription',
      mime: 'image/jpeg',
      sizeBytes: 250_000,
      url: '/files/file-1',
    }),
    'POST /bookings': ({ body: { packageIds = [], customTests = [], prescriptionFileId = null } }) => {
      const needsQuote = customTests.length > 0 || packageIds.length === 0
      return storeBooking(needsQuote ? buildUnpricedBooking({ customTests, prescriptionFileId }) : buildBooking())
    },
    'POST /bookings/{booking_id}/payment': () => ({
      checkoutUrl: `${baseUrl}/checkout`,
      returnUrl: `${baseUrl}/checkout?`,
      amountPaise: buildPackage().offerPricePaise,
    }),
    'POST /bookings/{booking_id}/payment/verify': () => storeBooking(buildConfirmedBooking()),
    'POST /bookings/{booking_id}/reschedule': ({ body }) => storeBooking(buildBooking({ ...bookings[0], ...body })),
    'POST /bookings/{booking_id}/cancel': () => storeBooking(buildRefundedBooking()),
  }
}
