import type { Translation } from '../en'

export const community: Translation['community'] = {}
