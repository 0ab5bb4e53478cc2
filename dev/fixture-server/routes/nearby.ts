import type { Schemas } from '@/shared/api'

import { buildAppointment, buildChemist, buildLocation, buildProvider } from '../builders/provider'
import { buildPage, findById, type FixtureRoutes } from '../createFixtureApp'

const PROVIDERS = [buildProvider(), buildChemist()]

export function createNearbyRoutes(): FixtureRoutes {
  let appointments: Schemas['AppointmentResponse'][] = []

  function saveAppointment(state: Schemas['AppointmentState']) {
    const appointment = buildAppointment({ state })
    appointments = [appointment]
    return appointment
  }

  return {
    'GET /saved-locations': () => ({ items: [buildLocation()] }),
    'GET /cities': () => ({ items: [buildLocation({ label: null, pincode: null })] }),
    'GET /providers': ({ params }) => buildPage(PROVIDERS.filter(({ type }) => !params.type || params.type === type)),
    'GET /providers/specialties': () => ({ items: ['Cardiology'] }),
    'GET /providers/nearest-chemist': () => ({ chemist: buildChemist() }),
    'GET /providers/{provider_id}': ({ params }) => findById(PROVIDERS, params.provider_id),
    'GET /providers/{provider_id}/slots': () => ({
      items: [{ slotStart: buildAppointment().slotStart, isAvailable: true }],
    }),
    'GET /appointments': ({ params }) =>
      buildPage(appointments.filter(({ state }) => state === (params.scope === 'past' ? 'cancelled' : 'requested'))),
    'POST /appointments': () => saveAppointment('requested'),
    'GET /appointments/{appointment_id}': ({ params }) => findById(appointments, params.appointment_id),
    'POST /appointments/{appointment_id}/cancel': () => saveAppointment('cancelled'),
  }
}
