export { MedicineEditorScreen } from './MedicineEditorScreen'
