import { queryOptions, useQuery } from '@tanstack/react-query'

import { type ApiClient, readBody } from '@/shared/api'
import { useServices } from '@/shared/services'

import { addShortNames } from './member'

export const MEMBERS_QUERY_KEY = ['members']

export function getMembersQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: MEMBERS_QUERY_KEY,
    queryFn: async () => addShortNames((await readBody(api.GET('/members'))).items),
    meta: { persistence: 'permanent' },
  })
}

export function useMembersQuery() {
  return useQuery(getMembersQueryOptions(useServices().api))
}
