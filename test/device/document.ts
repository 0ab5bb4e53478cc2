import type { DocumentDevice, PickedFile, PickResult } from '@/shared/device'

export function createDocumentTestDevice(): DocumentDevice {
  return {
    pickPhoto: async () => ({ status: 'cancelled' }),
    pickPdf: async () => ({ status: 'cancelled' }),
    downloadFile: async ({ cacheKey, fileName }) => `file:///documents/${cacheKey}/${fileName}`,
    deleteDocuments: async () => {},
    PdfView: () => null,
  }
}

export function buildPickResult(overrides: Partial<PickedFile> = {}): PickResult {
  return {
    status: 'picked',
    file: {
      uri: 'file:///documents/photo.jpg',
      sizeBytes: 250_000,
      appendToForm: (formData, fieldName) => formData.append(fieldName, 'content'),
      ...overrides,
    },
  }
}
