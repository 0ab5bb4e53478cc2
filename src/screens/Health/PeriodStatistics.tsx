import { useTranslation } from 'react-i18next'

import { formatStatistic, type HealthSummary, type MetricSummary } from '@/entities/health-sample'
import { countDaysBetween, formatNumber } from '@/shared/lib'
import { Column, Row, Text } from '@/shared/ui'

const STATISTIC_NAMES = ['latest', 'min', 'max'] as const

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Column>
  )
}

export function PeriodStatistics({ period, summary }: { period: HealthSummary; summary: MetricSummary }) {
  const { t } = useTranslation()

  return (
    <Row wrap justify="space-between">
      {STATISTIC_NAMES.map(name => (
        <Statistic key={name} label={t(`health.statistics.${name}`)} value={formatStatistic(summary, name)} />
      ))}
      {summary.metric === 'steps' && (
        <Statistic
          label={t('health.goalMet', { goal: formatNumber(period.stepGoal) })}
          value={t('health.goalDays', {
            goalDayCount: summary.days.filter(({ value }) => value >= period.stepGoal).length,
            dayCount: countDaysBetween(period.startDate, period.endDate) + 1,
          })}
        />
      )}
    </Row>
  )
}
