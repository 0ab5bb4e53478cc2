export * from './BookAgainButton'
export * from './BookingForm'
