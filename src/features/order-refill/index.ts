export * from './RefillButton'
export * from './RefillNotice'
export * from './RefillOrderActions'
export * from './useRefillOffer'
