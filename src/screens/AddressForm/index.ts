export { AddressFormScreen } from './AddressFormScreen'
