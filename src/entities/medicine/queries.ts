import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'

import { type ApiClient, readBody } from '@/shared/api'
import { useServices } from '@/shared/services'

import type { Medicine } from './medicine'
import { useOutboxEntries } from './outbox'
import { computeLocalStock } from './stock'

export const MEDICINES_QUERY_KEY = ['medicines']

/** One query holds every member's medicines, because reminders cover them all. */
export function getMedicinesQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: MEDICINES_QUERY_KEY,
    queryFn: async () => (await readBody(api.GET('/medicines'))).items,
    meta: { persistence: 'permanent' },
  })
}

/** Returns the medicines of `memberId`, or of every member. Their `pillsLeft` includes this phone's unsent logs. */
export function useMedicinesQuery(memberId?: string) {
  const outboxEntries = useOutboxEntries()
  const select = useCallback(
    (medicines: Medicine[]) =>
      medicines
        .filter(medicine => memberId === undefined || medicine.memberId === memberId)
        .map((medicine): Medicine => ({ ...medicine, pillsLeft: computeLocalStock(medicine, outboxEntries) })),
    [memberId, outboxEntries],
  )
  return useQuery({ ...getMedicinesQueryOptions(useServices().api), select })
}

export function useDoseLogsQuery(memberId: string, date: string) {
  const { api } = useServices()
  return useQuery({
    queryKey: ['doseLogs', memberId, date],
    queryFn: async () => (await readBody(api.GET('/dose-logs', { params: { query: { memberId, date } } }))).items,
  })
}

export function useAdherenceQuery(memberId: string, days: number) {
  const { api } = useServices()
  return useQuery({
    queryKey: ['adherence', memberId, days],
    queryFn: () => readBody(api.GET('/adherence', { params: { query: { memberId, days } } })),
  })
}

function updateCachedMedicines(queryClient: QueryClient, update: (medicines: Medicine[]) => Medicine[]): void {
  const medicines = queryClient.setQueryData<Medicine[]>(MEDICINES_QUERY_KEY, cached => cached && update(cached))
  // A response that is already in flight predates the change, so that fetch restarts.
  if (medicines === undefined || queryClient.isFetching({ queryKey: MEDICINES_QUERY_KEY }) > 0) {
    queryClient.invalidateQueries({ queryKey: MEDICINES_QUERY_KEY })
  }
  queryClient.invalidateQueries({ queryKey: ['adherence'] })
}

/** Caches the `medicine` that a write returned, so that its reminders are set even if the network then fails. */
export function storeMedicine(queryClient: QueryClient, medicine: Medicine): void {
  updateCachedMedicines(queryClient, medicines =>
    medicines.some(({ id }) => id === medicine.id)
      ? medicines.map(cached => (cached.id === medicine.id ? medicine : cached))
      : [...medicines, medicine],
  )
}

export function removeCachedMedicines(queryClient: QueryClient, shouldRemove: (medicine: Medicine) => boolean): void {
  if (queryClient.getQueryData<Medicine[]>(MEDICINES_QUERY_KEY)?.some(shouldRemove)) {
    updateCachedMedicines(queryClient, medicines => medicines.filter(medicine => !shouldRemove(medicine)))
  }
}
