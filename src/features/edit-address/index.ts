export * from './AddressForm'
export * from './DeleteAddressButton'
