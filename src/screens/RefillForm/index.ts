export { RefillFormScreen } from './RefillFormScreen'
