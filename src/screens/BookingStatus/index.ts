export { BookingStatusScreen } from './BookingStatusScreen'
