import { nanoid } from 'nanoid/non-secure'
import ReactNativeBlobUtil from 'react-native-blob-util'

import { ApiError } from '@/shared/api'
import type { DownloadRequest, PickedFile } from '@/shared/device'

const { fs } = ReactNativeBlobUtil

const DOCUMENTS_DIRECTORY = `${fs.dirs.CacheDir}/documents`
const DOWNLOAD_TIMEOUT_MS = 60_000

async function createDirectory(name: string): Promise<string> {
  const directory = `${DOCUMENTS_DIRECTORY}/${name}`
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory)
  }
  return directory
}

/** Moves a picker's temporary file to where deleteDocuments finds it. */
export async function storePickedFile(temporaryUri: string, fileName: string): Promise<PickedFile> {
  const path = `${await createDirectory(nanoid())}/${fileName}`
  await fs.mv(decodeURIComponent(temporaryUri.replace(/^file:\/\//, '')), path)
  const uri = `file://${path}`
  return {
    uri,
    sizeBytes: Number((await fs.stat(path)).size),
    // Pickers mislabel types, and the server reads the type from the bytes.
    appendToForm: (formData, fieldName) =>
      formData.append(fieldName, { uri, name: fileName, type: 'application/octet-stream' }),
  }
}

export async function downloadFile({ url, headers, cacheKey, fileName }: DownloadRequest): Promise<string> {
  const path = `${await createDirectory(cacheKey)}/${fileName}`
  if (!(await fs.exists(path))) {
    // The library also writes error bodies and partial content, which must never be taken for the cached file.
    const temporaryPath = `${path}.download`
    const response = await ReactNativeBlobUtil.config({ path: temporaryPath, timeout: DOWNLOAD_TIMEOUT_MS })
      .fetch('GET', url, headers)
      .catch(() => Promise.reject(new ApiError(null)))
    const { status } = response.info()
    if (status !== 200) {
      throw new ApiError(status)
    }
    await fs.mv(temporaryPath, path)
  }
  return `file://${path}`
}

export async function deleteDocuments(): Promise<void> {
  if (await fs.exists(DOCUMENTS_DIRECTORY)) {
    await fs.unlink(DOCUMENTS_DIRECTORY)
  }
}
