import type { Schemas } from '@/shared/api'
import { i18n } from '@/shared/i18n'
import { formatDay, toIst } from '@/shared/lib'

export type Booking = Schemas['BookingResponse']

/** What the user is told: the state, with overdue reports and some cancellations named separately. */
export type BookingStatus = Booking['state'] | 'delayed' | 'expired' | 'declined'

export function getBookingStatus(booking: Booking): BookingStatus {
  if (booking.isDelayed) return 'delayed'
  if (booking.cancelReason === 'payment_expired' || booking.cancelReason === 'quote_not_sent') return 'expired'
  if (booking.cancelReason === 'quote_declined') return 'declined'
  return booking.state
}

export type PayableBooking = Booking & { amountPaise: number; paymentDueAt: string }

export function isPayable(booking: Booking): booking is PayableBooking {
  return booking.state === 'pending_payment' && booking.amountPaise !== null && booking.paymentDueAt !== null
}

export function isPaid(booking: Booking): boolean {
  return booking.confirmedAt !== null
}

/** False for a deleted member, whose tests the form would otherwise open under another member's name. */
export function canBookAgain({ state, memberId }: Booking): boolean {
  return (state === 'cancelled' || state === 'report_ready') && memberId !== null
}

export function isAwaitingCollection(booking: Booking): boolean {
  return booking.state === 'confirmed' || booking.state === 'collector_assigned'
}

/** "Full Body Checkup + 2 more" */
export function getBookingTitle(booking: Booking): string {
  // A quote turns the custom tests into items.
  const unpricedNames = booking.quotedAt === null ? booking.customTests : []
  const [firstName, ...otherNames] = [...booking.items.map(item => item.name), ...unpricedNames]
  if (firstName === undefined) {
    return i18n.t('booking.prescriptionTests')
  }
  return otherNames.length === 0
    ? firstName
    : i18n.t('booking.titleWithMore', { name: firstName, count: otherNames.length })
}

export function formatBookingAddress({ addressLine, pincode }: Booking): string {
  return `${addressLine}, ${pincode}`
}

/** "7–8 am" */
export function formatSlotHours(slotStart: string): string {
  const startHour = toIst(slotStart).hour()
  const hours = { start: startHour, end: startHour + 1 }
  return hours.end === 12 ? i18n.t('booking.slotUntilNoon', hours) : i18n.t('booking.slotHours', hours)
}

/** "Tomorrow, 7–8 am" */
export function formatSlot(slotStart: string, now: Date): string {
  return `${formatDay(slotStart, now)}, ${formatSlotHours(slotStart)}`
}

export function getFastingStart({ slotStart, fastingHours }: Pick<Booking, 'slotStart' | 'fastingHours'>): Date {
  return toIst(slotStart).subtract(fastingHours, 'hours').toDate()
}

export function hasSlotEnded(booking: Booking, now: Date): boolean {
  return toIst(booking.slotStart).add(1, 'hour').isBefore(now)
}
