export { BookingScreen } from './BookingScreen'
