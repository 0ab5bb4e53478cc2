import { screen } from '@testing-library/react-native'

import { buildReportedBooking } from '../../../dev/fixture-server/builders/booking'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { pressRadio, renderScreen } from '../../../test/renderScreen'

it('lists only the reports of the chosen member', async () => {
  const listBookings = ({ params }) => buildPage(params.memberId === undefined ? [buildReportedBooking()] : [])
  await renderScreen('Reports', { routes: { 'GET /bookings': listBookings } })
  await screen.findByText('Asha · 11 January 2027')

  await pressRadio('Madhav')

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen()
})
