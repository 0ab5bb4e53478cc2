import type { DocumentDevice } from '@/shared/device'

export const documentDevice: DocumentDevice = {}
