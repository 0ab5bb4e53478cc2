export { PrescriptionScanner } from './ui/PrescriptionScanner'
