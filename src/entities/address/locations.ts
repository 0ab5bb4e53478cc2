import { useQuery } from '@tanstack/react-query'

import { readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

import { ADDRESSES_QUERY_KEY } from './queries'

/** A center for a provider search: a saved address, the profile's pincode or a served city. */
export type NamedLocation = Schemas['LocationResponse']

/** "Home, Pune 411038", "Pune 411038" or "Pune" */
export function formatLocation({ label, city, pincode }: NamedLocation): string {
  const area = [city, pincode].filter(part => part !== null).join(' ')
  return label === null ? area : `${label}, ${area}`
}

export function useSavedLocationsQuery() {
  const { api } = useServices()
  return useQuery({
    queryKey: [...ADDRESSES_QUERY_KEY, 'locations'],
    queryFn: async () => (await readBody(api.GET('/saved-locations'))).items,
  })
}

export function useCitiesQuery(q: string) {
  const { api } = useServices()
  return useQuery({
    queryKey: ['cities', q],
    queryFn: async () => (await readBody(api.GET('/cities', { params: { query: { q } } }))).items,
    meta: q === '' ? undefined : { persistence: 'none' },
  })
}
