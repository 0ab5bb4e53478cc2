export * from './provider'
export * from './ProviderCard'
export * from './ProviderFacts'
export * from './queries'
