export * from './PaymentDeadlineNotice'
export * from './PaymentForm'
