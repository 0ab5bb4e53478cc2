import { keepLocalCopy, pick } from '@react-native-documents/picker'
import ReactNativeBlobUtil from 'react-native-blob-util'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'
import { request } from 'react-native-permissions'

import { documentDevice } from './documentDevice'

const mockPaths = new Set<string>()

jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}))
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async path => mockPaths.has(path),
    mkdir: async path => mockPaths.add(path),
    mv: async (source, target) =>
      mockPaths.delete(source) ? mockPaths.add(target) : Promise.reject(new Error('ENOENT')),
    stat: async () => ({ size: '2048' }),
  },
}))

const DOWNLOAD_REQUEST = { url: 'https://kushal.test/files/1', headers: {}, cacheKey: '1', fileName: 'report.pdf' }

function mockDownload(getResponse) {
  jest.mocked(ReactNativeBlobUtil.config).mockImplementation(({ path }) => {
    mockPaths.add(path)
    return { fetch: getResponse }
  })
}

function mockDownloadStatus(status) {
  mockDownload(async () => ({ info: () => ({ status }) }))
}

function mockNetworkFailure() {
  mockDownload(() => Promise.reject(new Error('Download interrupted')))
}

beforeEach(() => mockPaths.clear())

it('reports a blocked camera as denied', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked')

  expect(await documentDevice.pickPhoto('camera')).toEqual({ status: 'denied' })
})

it('rejects when the camera fails', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' })

  await expect(documentDevice.pickPhoto('camera')).rejects.toThrow('camera_unavailable')
})

it('reports a closed gallery as cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true })

  expect(await documentDevice.pickPhoto('gallery')).toEqual({ status: 'cancelled' })
})

it('moves a photo into the documents directory and measures it there', async () => {
  mockPaths.add('/tmp/My photo.jpg')
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///tmp/My%20photo.jpg' }] })

  const { file } = await documentDevice.pickPhoto('gallery')

  expect(file).toMatchObject({ uri: expect.stringContaining('file:///cache/documents/'), sizeBytes: 2048 })
})

it('reports a closed PDF picker as cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' })

  expect(await documentDevice.pickPdf()).toEqual({ status: 'cancelled' })
})

it('rejects when a picked PDF cannot be copied', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://drive/1', name: null, size: null }])
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', copyError: 'No space left' }])

  await expect(documentDevice.pickPdf()).rejects.toThrow('No space left')
})

it('returns a downloaded file again without the network', async () => {
  mockDownloadStatus(200)
  await documentDevice.downloadFile(DOWNLOAD_REQUEST)
  mockNetworkFailure()

  expect(await documentDevice.downloadFile(DOWNLOAD_REQUEST)).toBe('file:///cache/documents/1/report.pdf')
})

it.each([
  ['an error response', () => mockDownloadStatus(503), 503],
  ['an interrupted download', mockNetworkFailure, null],
])('rejects %s and does not cache it', async (_, mockFailure, status) => {
  mockFailure()
  await Promise.allSettled([documentDevice.downloadFile(DOWNLOAD_REQUEST)])

  await expect(documentDevice.downloadFile(DOWNLOAD_REQUEST)).rejects.toMatchObject({ status })
})
