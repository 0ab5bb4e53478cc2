export { MedicineDetailScreen } from './MedicineDetailScreen'
