export type MedicineRoutes = {}
