import type { Translation } from '../en'

export const prescription: Translation['prescription'] = {}
