import { NativeModules } from 'react-native'

// The library's own JavaScript runs, because it decides whether a cancellation rejects.
const openShareSheet = jest.fn()
NativeModules.RNShare = { getConstants: () => ({}), open: openShareSheet }
const { sharePdf } = require('./sharePdf')

const FILE = { uri: 'file:///cache/exports/summary.pdf', fileName: 'summary.pdf' }

it('shares the file as a PDF', async () => {
  openShareSheet.mockResolvedValue({ success: true })

  await sharePdf(FILE)

  expect(openShareSheet).toHaveBeenLastCalledWith(
    expect.objectContaining({ urls: [FILE.uri], type: 'application/pdf' }),
  )
})

it('resolves when the user closes the share sheet', async () => {
  openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' })

  await expect(sharePdf(FILE)).resolves.toBeUndefined()
})

it('rejects when the share sheet cannot open', async () => {
  openShareSheet.mockRejectedValue(new Error('not_available'))

  await expect(sharePdf(FILE)).rejects.toThrow('not_available')
})
