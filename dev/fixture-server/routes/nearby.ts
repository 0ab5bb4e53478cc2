import { buildAppointment, buildChemist, buildLocation, buildProvider } from '../builders/provider'
import { buildPage, findById, type FixtureRoutes } from '../createFixtureApp'

const PROVIDERS = [buildProvider(), buildChemist()]

export const nearbyRoutes: FixtureRoutes = {
  'GET /saved-locations': () => ({ items: [buildLocation()] }),
  'GET /cities': () => ({ items: [buildLocation({ label: null, pincode: null })] }),
  'GET /providers': ({ params }) => buildPage(PROVIDERS.filter(({ type }) => !params.type || params.type === type)),
  'GET /providers/specialties': () => ({ items: ['Cardiology'] }),
  'GET /providers/nearest-chemist': () => ({ chemist: buildChemist() }),
  'GET /providers/{provider_id}': ({ params }) => findById(PROVIDERS, params.provider_id),
  'GET /providers/{provider_id}/slots': () => ({
    items: [{ slotStart: buildAppointment().slotStart, isAvailable: true }],
  }),
  'GET /appointments': () => buildPage([]),
  'POST /appointments': () => buildAppointment(),
}
