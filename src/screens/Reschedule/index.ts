export { RescheduleScreen } from './RescheduleScreen'
