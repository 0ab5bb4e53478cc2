import BlobUtil from 'react-native-blob-util'
import { generatePDF } from 'react-native-html-to-pdf'

import { pdfWriter } from './pdfWriter'

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn(async () => ({ filePath: '/cache/PDF_1.pdf' })) }))
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => true, unlink: jest.fn(), mkdir: jest.fn(), mv: jest.fn() },
}))

const DOCUMENT = { html: '<p>Summary</p>', fileName: 'summary.pdf' }

beforeEach(() => jest.clearAllMocks())

it('prints on white A4 pages', async () => {
  await pdfWriter.writePdf(DOCUMENT)

  expect(generatePDF).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842, bgColor: '#FFFFFF' }))
})

it('moves the printed file to the URI that it returns', async () => {
  const uri = await pdfWriter.writePdf(DOCUMENT)

  expect(uri).toBe('file:///cache/exports/summary.pdf')
  expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/cache/PDF_1.pdf', '/cache/exports/summary.pdf')
})

it('deletes the output directory', async () => {
  await pdfWriter.deletePdfs()

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/exports')
})

it('rejects when printing fails', async () => {
  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('PDF layout failed'))

  await expect(pdfWriter.writePdf(DOCUMENT)).rejects.toThrow('PDF layout failed')
})
