export const healthExport = {}
