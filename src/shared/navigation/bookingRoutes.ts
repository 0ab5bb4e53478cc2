export type BookingRoutes = {
  PackageDetail: { packageId: string }
  Booking: { memberId?: string; addressId?: string; shouldAddPrescription?: boolean } | undefined
  Prescription: { fileId: string }
  Payment: { bookingId: string }
  BookingStatus: { bookingId: string }
  Reschedule: { bookingId: string }
  Bookings: undefined
  Reports: undefined
  Report: { bookingId: string }
}
