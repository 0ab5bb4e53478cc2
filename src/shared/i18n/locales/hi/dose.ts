import type { Translation } from '../en'

export const dose: Translation['dose'] = {}
