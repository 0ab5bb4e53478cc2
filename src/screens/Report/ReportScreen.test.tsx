import { act, screen } from '@testing-library/react-native'
import { Button } from 'react-native'

import { ApiError } from '@/shared/api'

import { FakePushGateway } from '../../../dev/FakePushGateway'
import { buildReportedBooking } from '../../../dev/fixture-server/builders/booking'
import { pressButton, renderScreen } from '../../../test/renderScreen'

const REPORT_URI = 'file:///documents/report-1/Kushal-report-K-100001.pdf'

/** Shows its URI, and fails to render when pressed. */
function PdfView({ uri, onError }) {
  return <Button title={uri} onPress={onError} />
}

function renderReport(device = {}, getBooking = () => buildReportedBooking()) {
  return renderScreen('Report', {
    params: { bookingId: 'booking-1' },
    routes: { 'GET /bookings/{booking_id}': getBooking },
    device: { PdfView, ...device },
  })
}

it('shares the downloaded file under the booking code', async () => {
  const sharePdf = jest.fn(async () => {})
  await renderReport({ sharePdf })

  await pressButton('Share report')

  expect(sharePdf).toHaveBeenCalledWith({ uri: REPORT_URI, fileName: 'Kushal-report-K-100001.pdf' })
})

it('switches to a report that staff replace while it is open', async () => {
  const pushGateway = new FakePushGateway()
  const getBooking = jest.fn(() => buildReportedBooking())
  await renderReport({ pushGateway }, getBooking)
  await screen.findByText(REPORT_URI)
  getBooking.mockReturnValue(buildReportedBooking({ reportFileId: 'report-2' }))

  await act(async () => pushGateway.emitMessage({ topic: 'bookings', recordId: 'booking-1' }))

  expect(await screen.findByText(/report-2/)).toBeOnTheScreen()
})

it('downloads again on Retry', async () => {
  const downloadFile = jest.fn().mockRejectedValue(new ApiError(null))
  await renderReport({ downloadFile })
  await screen.findByText("Couldn't load this")
  downloadFile.mockResolvedValue(REPORT_URI)

  await pressButton('Retry')

  expect(await screen.findByText(REPORT_URI)).toBeOnTheScreen()
})

it('still offers Share when the viewer cannot show the file', async () => {
  await renderReport()

  await pressButton(REPORT_URI)

  expect(screen.getByText("Couldn't show this report")).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Share report' })).toBeEnabled()
})
