import { act, screen, waitFor } from '@testing-library/react-native'

import { buildMedicine } from '../../../dev/fixture-server/builders/medicine'
import { pressButton, renderScreen } from '../../../test/renderScreen'

async function renderExport(routes = {}) {
  const pdfWriter = { writePdf: jest.fn(async () => 'file:///summary.pdf'), deletePdfs: jest.fn() }
  return renderScreen('HealthExport', { params: { dayCount: 7 }, routes, device: { pdfWriter, sharePdf: jest.fn() } })
}

async function exportHtml(routes) {
  const { device } = await renderExport(routes)
  await pressButton('Share PDF')
  await waitFor(() => expect(device.sharePdf).toHaveBeenCalled())
  return device.pdfWriter.writePdf.mock.lastCall[0].html
}

it('escapes markup in a medicine name', async () => {
  const html = await exportHtml({ 'GET /medicines': () => ({ items: [buildMedicine({ name: '<script>' })] }) })

  expect(html).toContain('&#60;script&#62;')
  expect(html).not.toContain('<script>')
})

it('omits a paused medicine', async () => {
  const html = await exportHtml({
    'GET /medicines': () => ({ items: [buildMedicine({ name: 'Shelcal', active: false })] }),
  })

  expect(html).not.toContain('Shelcal')
})

it('counts the doses of the period', async () => {
  const html = await exportHtml({ 'GET /adherence': () => ({ takenCount: 11, skippedCount: 1, missedCount: 2 }) })

  expect(html).toContain('11 of 14 taken · 1 skipped · 2 missed')
})

it('reports a PDF that could not be written', async () => {
  const { device } = await renderExport()
  device.pdfWriter.writePdf.mockRejectedValue(new Error('ENOSPC'))

  await pressButton('Share PDF')

  expect(await screen.findByText("We couldn't make the PDF. Please try again.")).toBeOnTheScreen()
})

it('deletes exported files at sign-out', async () => {
  const { auth, device } = await renderExport()

  await act(() => auth.signOut())

  expect(device.pdfWriter.deletePdfs).toHaveBeenCalled()
})
