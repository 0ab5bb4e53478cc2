import { type QueryClient, useMutation } from '@tanstack/react-query'

import { COMMUNITY_QUERY_KEY } from '@/entities/community'
import { HEALTH_QUERY_KEY, uploadReadings } from '@/entities/health-sample'
import type { HealthMetric, RawReading } from '@/shared/device'
import { useServices } from '@/shared/services'

function invalidateReadings(queryClient: QueryClient): Promise<void> {
  // Steps also change points and challenge progress.
  queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY })
  return queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY })
}

export function useAddReadingMutation(memberId: string) {
  const { api, queryClient } = useServices()
  return useMutation({
    mutationFn: ({ metric, reading }: { metric: HealthMetric; reading: RawReading }) =>
      uploadReadings(api, { memberId, metric, source: 'manual', readings: [reading] }),
    onSuccess: () => invalidateReadings(queryClient),
  })
}

export function useDeleteReadingMutation(sampleId: number) {
  const { api, queryClient } = useServices()
  return useMutation({
    mutationFn: () => api.DELETE('/health-samples/{sample_id}', { params: { path: { sample_id: sampleId } } }),
    onSuccess: () => invalidateReadings(queryClient),
  })
}
