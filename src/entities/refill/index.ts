export * from './queries'
export * from './refillOrder'
