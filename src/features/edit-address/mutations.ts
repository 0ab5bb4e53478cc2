import { useMutation } from '@tanstack/react-query'

import { ADDRESSES_QUERY_KEY } from '@/entities/address'
import { readBody, type Schemas, useIdempotencyHeader } from '@/shared/api'
import { useServices } from '@/shared/services'

export function useSaveAddressMutation(addressId: string | undefined) {
  const { api, queryClient } = useServices()
  const header = useIdempotencyHeader()
  return useMutation({
    mutationFn: (body: Schemas['AddressInput']) =>
      addressId === undefined
        ? readBody(api.POST('/addresses', { body, params: { header } }))
        : readBody(api.PUT('/addresses/{address_id}', { body, params: { path: { address_id: addressId } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY }),
  })
}

export function useDeleteAddressMutation(addressId: string, onDeleted: () => void) {
  const { api, queryClient } = useServices()
  return useMutation({
    mutationFn: () => api.DELETE('/addresses/{address_id}', { params: { path: { address_id: addressId } } }),
    onSuccess: () => {
      onDeleted()
      queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY })
    },
  })
}
