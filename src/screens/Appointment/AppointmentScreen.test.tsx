import { screen } from '@testing-library/react-native'

import { buildAppointment } from '../../../dev/fixture-server/builders/provider'
import { pressButton, renderScreen } from '../../../test/renderScreen'

const PAST_SLOT_START = '2027-01-10T05:00:00Z'

async function renderAppointment(overrides) {
  const appointment = buildAppointment(overrides)
  await renderScreen('Appointment', {
    params: { appointmentId: appointment.id },
    routes: { 'GET /appointments/{appointment_id}': () => appointment },
  })
  await screen.findByText(appointment.provider.name)
}

it.each([
  ['requested', "We couldn't confirm this in time. Please book another visit."],
  ['confirmed', 'The time of this appointment has passed.'],
])('explains a %s appointment whose time has passed', async (state, expectedMessage) => {
  await renderAppointment({ state, slotStart: PAST_SLOT_START })

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

it('offers Book again in place of Cancel once the time has passed', async () => {
  await renderAppointment({ slotStart: PAST_SLOT_START })

  expect(screen.getByRole('button', { name: /Book again|Cancel appointment/ })).toHaveAccessibleName('Book again')
})

it('books again for the same patient, whichever member is selected', async () => {
  await renderAppointment({ state: 'done', memberId: 'member-parent' })

  await pressButton('Book again')

  expect(await screen.findByText(/^Parent/)).toBeOnTheScreen()
})

it('offers no Book again for a deleted member', async () => {
  await renderAppointment({ state: 'cancelled', memberId: null })

  expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull()
})
