export * from './AddressRow'
export * from './PincodeField'
export * from './queries'
