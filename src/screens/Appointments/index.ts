export { AppointmentsScreen } from './AppointmentsScreen'
