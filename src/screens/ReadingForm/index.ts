export { ReadingFormScreen } from './ReadingFormScreen'
