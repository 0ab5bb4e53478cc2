export { RefillOrderScreen } from './RefillOrderScreen'
