import type { Schemas } from '@/shared/api'

export type NearbyRoutes = {
  /** Without `center`, the search is around the phone. */
  Nearby: { center?: Schemas['LocationResponse'] } | undefined
  SearchCenter: undefined
  /** Without `memberId`, an appointment is for the selected member. */
  ProviderDetail: { providerId: string; memberId?: string }
  Appointment: { appointmentId: string }
  Appointments: undefined
}
