export { BookingsScreen } from './BookingsScreen'
