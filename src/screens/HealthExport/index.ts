export { HealthExportScreen } from './HealthExportScreen'
