import { queryOptions, useQuery } from '@tanstack/react-query'

import { type ApiClient, readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

export type Account = Schemas['AccountResponse']

export function getAccountQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['account'],
    queryFn: () => readBody(api.GET('/me')),
    meta: { persistence: 'permanent' },
  })
}

export function useAccountQuery() {
  return useQuery(getAccountQueryOptions(useServices().api))
}
