import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { cursorPagination, readBody } from '@/shared/api'
import type { HealthMetric } from '@/shared/device'
import { useServices } from '@/shared/services'

import { groupReadings } from './groupReadings'
import type { HealthReading } from './metrics'

export const HEALTH_QUERY_KEY = ['health']

export interface TimelineFilter {
  metric?: HealthMetric
  source?: HealthReading['source']
  day?: string
}

export function useTimelineQuery(memberId: string, filter: TimelineFilter) {
  const { api } = useServices()
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...HEALTH_QUERY_KEY, 'timeline', memberId, filter],
    queryFn: ({ pageParam }) =>
      readBody(api.GET('/health-samples', { params: { query: { memberId, ...filter, cursor: pageParam } } })),
    select: groupReadings,
  })
}

/** Summarizes `metric`, or every metric if it is undefined, over the last `days` days. */
export function useHealthSummaryQuery(query: { memberId: string; days: number; metric?: HealthMetric }) {
  const { api } = useServices()
  return useQuery({
    queryKey: [...HEALTH_QUERY_KEY, 'summary', query.memberId, query.days, query.metric],
    queryFn: () => readBody(api.GET('/health-summary', { params: { query } })),
  })
}
