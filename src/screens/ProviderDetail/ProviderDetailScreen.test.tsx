import { screen } from '@testing-library/react-native'

import { buildAppointment } from '../../../dev/fixture-server/builders/provider'
import { buildRefusal } from '../../../dev/fixture-server/createFixtureApp'
import { pressButton, pressRadio, renderScreen } from '../../../test/renderScreen'

async function requestOnlySlot(routes) {
  await renderScreen('ProviderDetail', { params: { providerId: 'provider-doctor' }, routes })
  await pressRadio('10:30 am')
  await pressButton('Request tomorrow, 10:30 am')
}

it('drops a slot that someone else has just taken', async () => {
  const slot = { slotStart: buildAppointment().slotStart, isAvailable: true }

  await requestOnlySlot({
    'GET /providers/{provider_id}/slots': () => ({ items: [slot] }),
    'POST /appointments': () => {
      slot.isAvailable = false
      return buildRefusal(409, 'appointment_slot_taken', 'Someone has just taken that time.')
    },
  })

  expect(await screen.findByText('No free times')).toBeOnTheScreen()
})

it('retries with the same slot after a server error', async () => {
  const createAppointment = jest.fn(() => buildAppointment())
  createAppointment.mockReturnValueOnce(new Response('Bad Gateway', { status: 502 }))
  await requestOnlySlot({ 'POST /appointments': createAppointment })

  await pressButton('Retry')

  await screen.findByText('Requested')
  expect(createAppointment.mock.calls[1]).toEqual(createAppointment.mock.calls[0])
})

it('opens the appointment that an earlier attempt created', async () => {
  await requestOnlySlot({
    'POST /appointments': () =>
      buildRefusal(409, 'appointment_already_created', 'Your first try went through.', { appointmentId: 'saved' }),
    'GET /appointments/{appointment_id}': () => buildAppointment({ id: 'saved', slotStart: '2027-01-12T06:00:00Z' }),
  })

  expect(await screen.findByText('Tomorrow, 11:30 am')).toBeOnTheScreen()
})
