import type { Translation } from '../en'

export const healthExport: Translation['healthExport'] = {}
