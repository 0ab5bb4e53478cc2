import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { METRIC_APPEARANCES, PeriodSelect, useHealthSummaryQuery, useTimelineQuery } from '@/entities/health-sample'
import type { Member } from '@/entities/member'
import { ConnectCard, SyncLabel, SyncNotice, useHealthConnection } from '@/features/sync-health'
import type { HealthMetric } from '@/shared/device'
import { spacing } from '@/shared/theme'
import { Card, Column, Disclaimer, IconTile, QueryBoundary, Skeleton, Text } from '@/shared/ui'

import { Trend } from './Trend'

interface OverviewProps {
  member: Member
  metric: HealthMetric
  dayCount: number
  onDayCountChange(dayCount: number): void
  onShowReadings(day: string): void
}

function TrendSkeleton() {
  const { t } = useTranslation()

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      <Skeleton width="45%" height={54} />
      <Skeleton height={180} />
      <Skeleton height={38} />
    </Column>
  )
}

export function Overview({ member, metric, dayCount, onDayCountChange, onShowReadings }: OverviewProps) {
  const { t } = useTranslation()
  const { isConnected } = useHealthConnection()
  const summaryQuery = useHealthSummaryQuery({ memberId: member.id, days: dayCount, metric })
  const timelineQuery = useTimelineQuery(member.id, {})
  const isSynced = member.isSelf && isConnected
  const canConnect = member.isSelf && !isConnected
  const syncLabel = isSynced && <SyncLabel />

  if (canConnect && timelineQuery.data?.length === 0) {
    return (
      <>
        <ConnectCard isCompact={false} />
        <Disclaimer />
      </>
    )
  }
  return (
    <>
      {canConnect && !timelineQuery.isLoading && <ConnectCard isCompact />}
      <Card>
        <PeriodSelect value={dayCount} onChange={onDayCountChange} />
        <QueryBoundary query={summaryQuery} skeleton={<TrendSkeleton />}>
          {period =>
            period.metrics[0] ? (
              <Trend
                key={`${metric}-${dayCount}`}
                period={period}
                summary={period.metrics[0]}
                status={syncLabel}
                onShowReadings={onShowReadings}
              />
            ) : (
              <Column align="center" gap="sm" style={styles.emptyChart}>
                <IconTile {...METRIC_APPEARANCES[metric]} size="large" />
                <Text variant="label" align="center">
                  {t('health.emptyChartTitle', { metric: t(`health.metrics.${metric}`), dayCount })}
                </Text>
                <Text color="secondaryText" align="center">
                  {t('health.emptyChartMessage')}
                </Text>
                {syncLabel}
              </Column>
            )
          }
        </QueryBoundary>
      </Card>
      {isSynced && <SyncNotice />}
      <Disclaimer />
    </>
  )
}

const styles = StyleSheet.create({
  emptyChart: { paddingVertical: spacing.xl },
})
