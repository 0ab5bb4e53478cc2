import { screen } from '@testing-library/react-native'

import { buildReportedBooking } from '../../../dev/fixture-server/builders/booking'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { renderTab } from '../../../test/renderScreen'

it('announces the reports of the last two days only', async () => {
  const reports = [
    buildReportedBooking({ id: 'recent', patientName: 'Madhav Deshpande', reportReadyAt: '2027-01-09T06:00:00Z' }),
    buildReportedBooking({ id: 'old', patientName: 'Asha Kulkarni', reportReadyAt: '2027-01-08T06:00:00Z' }),
  ]

  await renderTab('Home', {
    routes: { 'GET /bookings': ({ params }) => buildPage(params.scope === 'reports' ? reports : []) },
  })

  expect(await screen.findByText(/report is ready$/)).toHaveTextContent("Madhav's report is ready")
})
