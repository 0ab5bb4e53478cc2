import type { DocumentDevice } from '@/shared/device'

export function createDocumentTestDevice(): DocumentDevice {
  return {}
}
