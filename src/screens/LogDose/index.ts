export { LogDoseScreen } from './LogDoseScreen'
