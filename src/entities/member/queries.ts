import { queryOptions, useQuery } from '@tanstack/react-query'

import { type ApiClient, readBody } from '@/shared/api'
import { useServices } from '@/shared/services'

export const MEMBERS_QUERY_KEY = ['members']

export function getMembersQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: MEMBERS_QUERY_KEY,
    queryFn: async () => (await readBody(api.GET('/members'))).items,
    meta: { persistence: 'permanent' },
  })
}

export function useMembersQuery() {
  return useQuery(getMembersQueryOptions(useServices().api))
}
