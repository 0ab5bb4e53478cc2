export * from './AddressRow'
export * from './locations'
export * from './PincodeField'
export * from './queries'
