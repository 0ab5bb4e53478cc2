export * from './AddMedicineSheet'
export * from './MedicineEditor'
export { useDeleteMedicineMutation, useTogglePauseMutation } from './mutations'
export * from './StartsTomorrowNotice'
