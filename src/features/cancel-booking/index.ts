export * from './CancelBookingButton'
