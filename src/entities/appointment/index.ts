export * from './AppointmentCard'
export * from './queries'
export * from './status'
