import type { Translation } from '../en'

export const schedule: Translation['schedule'] = {}
