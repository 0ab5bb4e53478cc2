export * from './provider'
export * from './queries'
