export type BookingRoutes = {
  PackageDetail: { packageId: string }
  Booking: { memberId?: string; addressId?: string } | undefined
  Payment: { bookingId: string }
  BookingStatus: { bookingId: string }
  Reschedule: { bookingId: string }
  Bookings: undefined
}
