import type { Translation } from '../en'

export const report: Translation['report'] = {}
