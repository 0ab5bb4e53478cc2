export { DoseReminderScreen } from './DoseReminderScreen'
