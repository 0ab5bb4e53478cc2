import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { cursorPagination, findInCachedPages, flattenPages, readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

export type Provider = Schemas['ProviderResponse']
export type NearbyProvider = Schemas['NearbyProviderResponse']
export type ProviderType = Schemas['ProviderType']

export const MAX_RADIUS_KM = 25

export interface ProviderFilter {
  lat: number
  lng: number
  /** In kilometers. */
  radius: number
  type: ProviderType | null
  specialty?: string
}

const PROVIDER_LISTS_QUERY_KEY = ['providers', 'list']

/** Lists verified providers, nearest first. It waits while `filter` is undefined. */
export function useProvidersQuery(filter: ProviderFilter | undefined) {
  const { api } = useServices()
  return useInfiniteQuery({
    queryKey: [...PROVIDER_LISTS_QUERY_KEY, filter],
    queryFn: filter
      ? ({ pageParam }) => readBody(api.GET('/providers', { params: { query: { ...filter, cursor: pageParam } } }))
      : skipToken,
    ...cursorPagination,
    select: flattenPages,
  })
}

export function useSpecialtiesQuery({ lat, lng, radius, type }: ProviderFilter) {
  const { api } = useServices()
  const query = { lat, lng, radius, type }
  return useQuery({
    queryKey: ['providers', 'specialties', query],
    queryFn: async () => (await readBody(api.GET('/providers/specialties', { params: { query } }))).items,
  })
}

export function useProviderQuery(providerId: string | undefined) {
  const { api, queryClient } = useServices()
  return useQuery({
    queryKey: ['providers', 'detail', providerId],
    queryFn:
      providerId === undefined
        ? skipToken
        : () => readBody(api.GET('/providers/{provider_id}', { params: { path: { provider_id: providerId } } })),
    placeholderData: () => findInCachedPages<NearbyProvider>(queryClient, PROVIDER_LISTS_QUERY_KEY, providerId),
  })
}

/** Resolves to the verified chemist nearest to the profile's pincode, or null if none is within MAX_RADIUS_KM. */
export function useNearestChemistQuery() {
  const { api } = useServices()
  return useQuery({
    queryKey: ['providers', 'nearestChemist'],
    queryFn: async () => (await readBody(api.GET('/providers/nearest-chemist'))).chemist,
  })
}
