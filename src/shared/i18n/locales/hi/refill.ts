import type { Translation } from '../en'

export const refill: Translation['refill'] = {}
