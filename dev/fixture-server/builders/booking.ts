import type { Schemas } from '@/shared/api'

import { FIXTURE_NOW } from './account'

type Booking = Schemas['BookingResponse']

export function buildPackage(overrides: Partial<Schemas['PackageResponse']> = {}): Schemas['PackageResponse'] {
  return {
    id: 'package-1',
    labId: 'lab-1',
    labName: 'Sahyog Diagnostics',
    name: 'Full Body Checkup',
    category: 'full_body',
    testCount: 3,
    tests: ['Haemoglobin', 'HbA1c', 'TSH'],
    listPricePaise: 349_900,
    offerPricePaise: 149_900,
    discountPercent: 57,
    fastingHours: 10,
    turnaroundHours: 24,
    ...overrides,
  }
}

/** The six slots of the IST calendar `date`. */
export function buildDaySlots(date: string, availability: Schemas['SlotAvailability']): Schemas['SlotResponse'][] {
  return [0, 1, 2, 3, 4, 5].map(utcHour => ({ slotStart: `${date}T0${utcHour}:30:00Z`, availability }))
}

/** An unpaid booking for tomorrow at 7 am IST. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  const { id: packageId, name, category, listPricePaise, offerPricePaise } = buildPackage()
  return {
    id: 'booking-1',
    code: 'K-100001',
    state: 'pending_payment',
    memberId: 'member-self',
    patientName: 'Asha Kulkarni',
    addressId: 'address-home',
    addressLabel: 'Home',
    addressLine: '14 Mayur Colony',
    pincode: '411038',
    slotStart: '2027-01-12T01:30:00Z',
    items: [{ packageId, name, category, listPricePaise, offerPricePaise }],
    packageIds: [packageId],
    customTests: [],
    prescriptionFileId: null,
    amountPaise: offerPricePaise,
    fastingHours: 10,
    turnaroundHours: 24,
    paymentDueAt: '2027-01-11T04:00:00Z',
    paymentState: null,
    paymentRef: null,
    refund: null,
    collectorName: null,
    collectorPhone: null,
    cancelReason: null,
    cancelNote: null,
    createdAt: FIXTURE_NOW,
    quotedAt: null,
    confirmedAt: null,
    collectorAssignedAt: null,
    sampleCollectedAt: null,
    reportReadyAt: null,
    cancelledAt: null,
    reportDueAt: null,
    reportFileId: null,
    isDelayed: false,
    canCancel: true,
    canReschedule: true,
    needsNewSlot: false,
    minLeadHours: 3,
    ...overrides,
  }
}

export function buildConfirmedBooking(overrides: Partial<Booking> = {}): Booking {
  return buildBooking({ state: 'confirmed', paymentState: 'captured', confirmedAt: FIXTURE_NOW, ...overrides })
}

export function buildUnpricedBooking(overrides: Partial<Booking> = {}): Booking {
  return buildBooking({
    state: 'awaiting_quote',
    items: [],
    packageIds: [],
    amountPaise: null,
    paymentDueAt: null,
    ...overrides,
  })
}

export function buildReportedBooking(overrides: Partial<Booking> = {}): Booking {
  return buildConfirmedBooking({
    state: 'report_ready',
    collectorAssignedAt: FIXTURE_NOW,
    sampleCollectedAt: FIXTURE_NOW,
    reportReadyAt: FIXTURE_NOW,
    reportFileId: 'report-1',
    canCancel: false,
    canReschedule: false,
    ...overrides,
  })
}

export function buildRefundedBooking(overrides: Partial<Booking> = {}): Booking {
  return buildConfirmedBooking({
    state: 'cancelled',
    cancelReason: 'user_request',
    cancelledAt: FIXTURE_NOW,
    canCancel: false,
    canReschedule: false,
    refund: { state: 'initiated', amountPaise: 149_900, initiatedAt: FIXTURE_NOW, completedAt: null },
    ...overrides,
  })
}
