export * from './CancelAppointmentButton'
