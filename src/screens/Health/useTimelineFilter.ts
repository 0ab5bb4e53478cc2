import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { TimelineFilter } from '@/entities/health-sample'
import type { HealthMetric } from '@/shared/device'
import { formatDayAndMonth } from '@/shared/lib'
import type { SelectOption } from '@/shared/ui'

type FilterName = 'all' | 'day' | 'metric' | 'manual'

/** Holds the timeline's filter. The option of a single day is listed only while it is selected. */
export function useTimelineFilter(metric: HealthMetric) {
  const { t } = useTranslation()
  const [filterName, setFilterName] = useState<FilterName>('all')
  const [day, setDay] = useState<string>()
  const metricName = t(`health.metrics.${metric}`)

  const filters: Record<FilterName, TimelineFilter> = {
    all: {},
    day: { metric, day },
    metric: { metric },
    manual: { source: 'manual' },
  }
  const dayOptions: SelectOption<FilterName>[] =
    filterName === 'day' && day !== undefined
      ? [{ value: 'day', label: `${metricName}, ${formatDayAndMonth(day)}` }]
      : []
  const options: SelectOption<FilterName>[] = [
    { value: 'all', label: t('common.all') },
    ...dayOptions,
    { value: 'metric', label: t('health.onlyMetric', { metric: metricName }) },
    { value: 'manual', label: t('health.sources.manual') },
  ]

  function filterByDay(newDay: string) {
    setDay(newDay)
    setFilterName('day')
  }

  return {
    filter: filters[filterName],
    selectProps: { options, value: filterName, onChange: setFilterName },
    filterByDay,
  }
}
