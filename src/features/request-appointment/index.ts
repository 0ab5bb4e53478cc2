export * from './AppointmentForm'
