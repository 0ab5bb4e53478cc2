import { type InfiniteData, useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { cursorPagination, type Page, readBody } from '@/shared/api'
import type { HealthMetric } from '@/shared/device'
import { getIstDate } from '@/shared/lib'
import { useServices } from '@/shared/services'

import type { HealthReading } from './metrics'

export const HEALTH_QUERY_KEY = ['health']

export type TimelineFilter = Partial<Pick<HealthReading, 'metric' | 'source'>>

/** The readings of one day within one page, so that a list item stays small however many readings a day has. */
export interface ReadingGroup {
  id: string
  day: string
  isFirstOfDay: boolean
  readings: HealthReading[]
}

function groupReadings({ pages }: InfiniteData<Page<HealthReading>>): ReadingGroup[] {
  const groups: ReadingGroup[] = []
  for (const page of pages) {
    for (const [index, reading] of page.items.entries()) {
      const day = getIstDate(reading.at)
      const lastGroup = groups.at(-1)
      if (index > 0 && lastGroup?.day === day) {
        lastGroup.readings.push(reading)
      } else {
        groups.push({ id: String(reading.id), day, isFirstOfDay: lastGroup?.day !== day, readings: [reading] })
      }
    }
  }
  return groups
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
