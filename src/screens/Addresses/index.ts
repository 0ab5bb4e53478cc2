export { AddressesScreen } from './AddressesScreen'
