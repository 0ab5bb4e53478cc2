export * from './EarlierPriceRefundNotice'
export * from './PaymentDeadlineNotice'
export * from './PaymentForm'
