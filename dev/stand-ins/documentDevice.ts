import { ApiError } from '@/shared/api'
import type { DocumentDevice, DownloadRequest, PhotoSource, PickResult } from '@/shared/device'

import { phoneSettings } from '../preview/phoneSettings'
import { PdfView } from './PdfView'

const downloadedUris = new Map<string, string>()

async function pickFile(attributes: Partial<Pick<HTMLInputElement, 'accept' | 'capture'>>): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes)
  await new Promise(resolve => {
    input.addEventListener('change', resolve)
    input.addEventListener('cancel', resolve)
    input.click()
  })
  const file = input.files?.[0]
  if (file === undefined) {
    return { status: 'cancelled' }
  }
  return {
    status: 'picked',
    file: {
      uri: URL.createObjectURL(file),
      sizeBytes: file.size,
      appendToForm: (formData, fieldName) => formData.append(fieldName, file),
    },
  }
}

async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  if (source === 'gallery') {
    return pickFile({ accept: 'image/*' })
  }
  const isDenied = phoneSettings.getState().deniedPermissions.includes('camera')
  return isDenied ? { status: 'denied' } : pickFile({ accept: 'image/*', capture: 'environment' })
}

async function fetchObjectUrl({ url, headers }: DownloadRequest): Promise<string> {
  const response = await fetch(url, { headers }).catch(() => Promise.reject(new ApiError(null)))
  if (!response.ok) {
    throw new ApiError(response.status)
  }
  return URL.createObjectURL(await response.blob())
}

export const documentDevice: DocumentDevice = {
  pickPhoto,
  pickPdf: () => pickFile({ accept: 'application/pdf' }),
  async downloadFile(request) {
    const uri = downloadedUris.get(request.cacheKey) ?? (await fetchObjectUrl(request))
    downloadedUris.set(request.cacheKey, uri)
    return uri
  },
  async deleteDocuments() {
    downloadedUris.forEach(uri => URL.revokeObjectURL(uri))
    downloadedUris.clear()
  },
  PdfView,
}
