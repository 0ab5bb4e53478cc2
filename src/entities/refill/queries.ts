import { type QueryClient, useQuery } from '@tanstack/react-query'

import { readBody } from '@/shared/api'
import { useServices } from '@/shared/services'

import type { RefillOrder } from './refillOrder'

export const REFILLS_QUERY_KEY = ['refills']
const REFILL_ORDERS_QUERY_KEY = [...REFILLS_QUERY_KEY, 'orders']

/** Returns the medicine's latest order, or null if it has none. */
export function useRefillOrderQuery(medicineId: string) {
  const { api } = useServices()
  return useQuery({
    queryKey: REFILL_ORDERS_QUERY_KEY,
    queryFn: async () => (await readBody(api.GET('/refills'))).items,
    select: orders => orders.find(order => order.medicineId === medicineId) ?? null,
  })
}

/** Returns the quantity and the verified pharmacy of each medicine's one-tap order. */
export function useRefillDefaultsQuery() {
  const { api } = useServices()
  return useQuery({
    queryKey: [...REFILLS_QUERY_KEY, 'defaults'],
    queryFn: async () => (await readBody(api.GET('/refill-defaults'))).items,
    staleTime: 0,
  })
}

export function storeRefillOrder(queryClient: QueryClient, order: RefillOrder): void {
  queryClient.setQueryData<RefillOrder[]>(REFILL_ORDERS_QUERY_KEY, (orders = []) => [
    ...orders.filter(({ medicineId }) => medicineId !== order.medicineId),
    order,
  ])
  queryClient.invalidateQueries({ queryKey: REFILLS_QUERY_KEY })
}
