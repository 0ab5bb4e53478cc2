export const refill = {}
