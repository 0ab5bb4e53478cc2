import { skipToken, useQuery } from '@tanstack/react-query'

import { readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

export type Address = Schemas['AddressResponse']

export const ADDRESSES_QUERY_KEY = ['addresses']

export function useAddressesQuery() {
  const { api } = useServices()
  return useQuery({ queryKey: ADDRESSES_QUERY_KEY, queryFn: async () => (await readBody(api.GET('/addresses'))).items })
}

export function useCoverageQuery(pincode: string | null) {
  const { api } = useServices()
  return useQuery({
    queryKey: ['coverage', pincode],
    queryFn: pincode === null ? skipToken : () => readBody(api.GET('/coverage', { params: { query: { pincode } } })),
  })
}
