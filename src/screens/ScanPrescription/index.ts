export { ScanPrescriptionScreen } from './ScanPrescriptionScreen'
