import { skipToken, useMutation, useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { useAccountQuery } from '@/entities/account'
import { useServices } from '@/shared/services'

import { syncReadings, type SyncResult } from './syncReadings'

export const HEALTH_SYNC_QUERY_KEY = ['healthSync']

export type ConnectionProblem = 'missing' | 'outdated' | 'denied' | 'noData'

/** Runs the sync as a query, so that it starts on open, resume, reconnection and invalidation, one at a time. */
export function useHealthSyncQuery() {
  const services = useServices()
  const memberId = useAccountQuery().data?.profile?.memberId
  const isAccessRequested = useStore(services.stores.healthSync, state => state.isAccessRequested)

  return useQuery({
    queryKey: HEALTH_SYNC_QUERY_KEY,
    queryFn: memberId === undefined ? skipToken : ({ signal }) => syncReadings({ services, memberId, signal }),
    enabled: isAccessRequested,
    refetchOnWindowFocus: 'always',
    refetchOnMount: false,
    retry: false,
    retryOnMount: false,
    meta: { persistence: 'none' },
  })
}

export function useConnectMutation() {
  const { device, queryClient, stores } = useServices()
  return useMutation({
    mutationFn: async () => {
      if ((await device.healthStore.getStatus()) === 'available') {
        await device.healthStore.requestAccess()
      }
    },
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: HEALTH_SYNC_QUERY_KEY })
      stores.healthSync.setState({ isAccessRequested: true })
    },
  })
}

function findProblem({ storeStatus, readableMetrics }: SyncResult, hasReadings: boolean): ConnectionProblem | null {
  if (storeStatus !== 'available') return storeStatus
  if (readableMetrics.length === 0) return 'denied'
  return hasReadings ? null : 'noData'
}

/** The store counts as connected only once a reading has arrived, because iOS reports a denial as an empty result. */
export function useHealthConnection(): { isConnected: boolean; problem: ConnectionProblem | null } {
  const { data: result } = useHealthSyncQuery()
  const hasReadings = useStore(useServices().stores.healthSync, state => Object.keys(state.syncDateByMetric).length > 0)
  const problem = result === undefined ? null : findProblem(result, hasReadings)
  return { isConnected: hasReadings && problem === null, problem }
}
