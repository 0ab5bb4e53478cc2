import type { Translation } from '../en'

export const medicine: Translation['medicine'] = {}
