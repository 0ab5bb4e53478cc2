import type { Schemas } from '@/shared/api'

export type NearbyRoutes = {
  /** Without `center`, the search is around the phone. */
  Nearby: { center?: Schemas['LocationResponse'] } | undefined
  SearchCenter: undefined
  ProviderDetail: { providerId: string }
  Appointment: { appointmentId: string }
  Appointments: undefined
}
