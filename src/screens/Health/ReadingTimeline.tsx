import type { FlashListRef } from '@shopify/flash-list'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { HEALTH_QUERY_KEY, type ReadingGroup, useTimelineQuery } from '@/entities/health-sample'
import { HEALTH_SYNC_QUERY_KEY } from '@/features/sync-health'
import type { HealthMetric } from '@/shared/device'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { ChipSelect, Column, EmptyCard, PagedList, Section, TextButton } from '@/shared/ui'

import { ReadingGroupCard } from './ReadingGroupCard'
import { useTimelineFilter } from './useTimelineFilter'

interface ReadingTimelineProps {
  memberId: string
  /** The charted metric, which a filter and the new reading form start from. */
  metric: HealthMetric
  /** `showDay` scrolls to the timeline and narrows it to that day's readings of `metric`. */
  renderHeader(showDay: (day: string) => void): ReactNode
}

export function ReadingTimeline({ memberId, metric, renderHeader }: ReadingTimelineProps) {
  const { t } = useTranslation()
  const { queryClient } = useServices()
  const { navigate } = useRootNavigation()
  const listRef = useRef<FlashListRef<ReadingGroup>>(null)
  const headerHeight = useRef(0)
  const { filter, selectProps, filterByDay } = useTimelineFilter(metric)
  const timelineQuery = useTimelineQuery(memberId, filter)
  const isEmpty = timelineQuery.data?.length === 0

  const addAction = {
    label: t('health.addReading'),
    requiresNetwork: true,
    onPress: openReadingForm,
  }

  function openReadingForm() {
    // The filter of an earlier day would hide the new reading.
    if (selectProps.value === 'day') {
      selectProps.onChange('all')
    }
    navigate('ReadingForm', { metric })
  }

  function showDay(day: string) {
    filterByDay(day)
    listRef.current?.scrollToOffset({ offset: headerHeight.current, animated: true })
  }

  async function syncAndRefetch() {
    await queryClient.invalidateQueries({ queryKey: HEALTH_SYNC_QUERY_KEY }, { cancelRefetch: false })
    await queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY })
    return timelineQuery
  }

  return (
    <PagedList
      ref={listRef}
      query={{ ...timelineQuery, refetch: syncAndRefetch }}
      header={
        <>
          <Column gap="md" onLayout={event => (headerHeight.current = event.nativeEvent.layout.height)}>
            {renderHeader(showDay)}
          </Column>
          <Section title={t('health.timeline')} action={!isEmpty && <TextButton {...addAction} />}>
            {(!isEmpty || selectProps.value !== 'all') && <ChipSelect {...selectProps} />}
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
