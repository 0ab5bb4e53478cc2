export * from './AppointmentCard'
export * from './queries'
