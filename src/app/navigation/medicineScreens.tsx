export const medicineScreens = null
