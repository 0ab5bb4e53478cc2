export const dose = {}
