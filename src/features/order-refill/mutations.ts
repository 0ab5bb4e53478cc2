import { useMutation } from '@tanstack/react-query'

import { MEDICINES_QUERY_KEY } from '@/entities/medicine'
import { type RefillOrder, REFILLS_QUERY_KEY, storeRefillOrder } from '@/entities/refill'
import { readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

function useRefillMutation<Variables>(mutationFn: (variables: Variables) => Promise<RefillOrder>) {
  const { queryClient } = useServices()
  return useMutation({
    mutationFn,
    onSuccess: order => {
      storeRefillOrder(queryClient, order)
      queryClient.invalidateQueries({ queryKey: MEDICINES_QUERY_KEY })
    },
    // The order may have changed on the server, or been saved before the response was lost.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: REFILLS_QUERY_KEY })
    },
  })
}

export function useCreateRefillMutation() {
  const { api } = useServices()
  return useRefillMutation((body: Schemas['RefillInput']) => readBody(api.POST('/refills', { body })))
}

export function useCloseRefillMutation(orderId: string, action: 'cancel' | 'add-to-stock') {
  const { api } = useServices()
  return useRefillMutation<void>(() =>
    readBody(api.POST(`/refills/{refill_id}/${action}`, { params: { path: { refill_id: orderId } } })),
  )
}
