import { type QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { cursorPagination, findInCachedPages, flattenPages, readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

export type Appointment = Schemas['AppointmentResponse']

export const APPOINTMENTS_QUERY_KEY = ['appointments']
const APPOINTMENT_LISTS_QUERY_KEY = [...APPOINTMENTS_QUERY_KEY, 'list']

function getAppointmentQueryKey(appointmentId: string) {
  return [...APPOINTMENTS_QUERY_KEY, 'detail', appointmentId]
}

export function useAppointmentsQuery(filter: { scope: Schemas['AppointmentScope']; memberId?: string }) {
  const { api } = useServices()
  return useInfiniteQuery({
    queryKey: [...APPOINTMENT_LISTS_QUERY_KEY, filter],
    queryFn: ({ pageParam }) =>
      readBody(api.GET('/appointments', { params: { query: { ...filter, cursor: pageParam } } })),
    ...cursorPagination,
    select: flattenPages,
  })
}

export function useAppointmentQuery(appointmentId: string) {
  const { api, queryClient } = useServices()
  return useQuery({
    queryKey: getAppointmentQueryKey(appointmentId),
    queryFn: () =>
      readBody(api.GET('/appointments/{appointment_id}', { params: { path: { appointment_id: appointmentId } } })),
    placeholderData: () => findInCachedPages<Appointment>(queryClient, APPOINTMENT_LISTS_QUERY_KEY, appointmentId),
  })
}

export function useFreeSlotStartsQuery(providerId: string) {
  const { api } = useServices()
  return useQuery({
    queryKey: [...APPOINTMENTS_QUERY_KEY, 'slots', providerId],
    queryFn: async () => {
      const { items } = await readBody(
        api.GET('/providers/{provider_id}/slots', { params: { path: { provider_id: providerId } } }),
      )
      return items.filter(slot => slot.isAvailable).map(slot => slot.slotStart)
    },
    staleTime: 0,
    meta: { persistence: 'none' },
  })
}

/** Caches the `appointment` that a mutation returned, and marks the lists and slots as stale. */
export function storeAppointment(queryClient: QueryClient, appointment: Appointment): void {
  queryClient.invalidateQueries({ queryKey: APPOINTMENTS_QUERY_KEY })
  queryClient.setQueryData(getAppointmentQueryKey(appointment.id), appointment)
}
