export { CodeEntryScreen } from './CodeEntryScreen'
