import type { Translation } from '../en'

export const health: Translation['health'] = {}
