import type { Translation } from '../en'

export const reminder: Translation['reminder'] = {}
