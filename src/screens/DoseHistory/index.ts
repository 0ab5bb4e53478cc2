export { DoseHistoryScreen } from './DoseHistoryScreen'
