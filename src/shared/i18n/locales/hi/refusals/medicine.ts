export const medicineRefusals = {}
