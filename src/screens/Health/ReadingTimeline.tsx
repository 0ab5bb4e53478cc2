import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { HEALTH_QUERY_KEY, type TimelineFilter, useTimelineQuery } from '@/entities/health-sample'
import { HEALTH_SYNC_QUERY_KEY } from '@/features/sync-health'
import type { HealthMetric } from '@/shared/device'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { ChipSelect, EmptyCard, PagedList, Section, type SelectOption, TextButton } from '@/shared/ui'

import { ReadingGroupCard } from './ReadingGroupCard'

type FilterName = 'all' | 'metric' | 'manual'

interface ReadingTimelineProps {
  memberId: string
  /** The charted metric, which a filter and the new reading form start from. */
  metric: HealthMetric
  header: ReactNode
}

export function ReadingTimeline({ memberId, metric, header }: ReadingTimelineProps) {
  const { t } = useTranslation()
  const { queryClient } = useServices()
  const { navigate } = useRootNavigation()
  const [filterName, setFilterName] = useState<FilterName>('all')
  const filters: Record<FilterName, TimelineFilter> = { all: {}, metric: { metric }, manual: { source: 'manual' } }
  const timelineQuery = useTimelineQuery(memberId, filters[filterName])
  const isEmpty = timelineQuery.data?.length === 0

  const filterOptions: SelectOption<FilterName>[] = [
    { value: 'all', label: t('common.all') },
    { value: 'metric', label: t('health.onlyMetric', { metric: t(`health.metrics.${metric}`) }) },
    { value: 'manual', label: t('health.sources.manual') },
  ]
  const addAction = {
    label: t('health.addReading'),
    requiresNetwork: true,
    onPress: () => navigate('ReadingForm', { metric }),
  }

  async function syncAndRefetch() {
    await queryClient.invalidateQueries({ queryKey: HEALTH_SYNC_QUERY_KEY }, { cancelRefetch: false })
    await queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY })
    return timelineQuery
  }

  return (
    <PagedList
      query={{ ...timelineQuery, refetch: syncAndRefetch }}
      header={
        <>
          {header}
          <Section title={t('health.timeline')} action={!isEmpty && <TextButton {...addAction} />}>
            {(!isEmpty || filterName !== 'all') && (
              <ChipSelect options={filterOptions} value={filterName} onChange={setFilterName} />
            )}
          </Section>
        </>
      }
      renderItem={group => <ReadingGroupCard group={group} />}
      emptyState={
        <EmptyCard
          icon={Pencil}
          tone="teal"
          title={t('health.emptyTitle')}
          message={t('health.emptyMessage')}
          action={addAction}
        />
      }
    />
  )
}
