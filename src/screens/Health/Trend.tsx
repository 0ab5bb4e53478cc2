import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  formatReadingValue,
  formatStatistic,
  formatUnit,
  type HealthDay,
  type HealthSummary,
  MetricChart,
  type MetricSummary,
} from '@/entities/health-sample'
import { countDaysBetween, formatDay, formatNumber } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Column, Row, Text, TextButton } from '@/shared/ui'

const FOOTER_STATISTICS = ['latest', 'min', 'max'] as const

interface TrendProps {
  period: HealthSummary
  summary: MetricSummary
  /** Shown beside the headline while no day is selected. */
  status: ReactNode
}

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

export function Trend({ period, summary, status }: TrendProps) {
  const { t } = useTranslation()
  const now = useNow()
  const [selectedDate, setSelectedDate] = useState<string>()
  const selectedDay = summary.days.find(({ day }) => day === selectedDate)
  const isSteps = summary.metric === 'steps'
  const meanLabel = isSteps ? t('health.dailyAverage') : t('health.statistics.mean')

  function describeDay({ day, readingCount }: HealthDay): string {
    const dayName = formatDay(day, now)
    return readingCount === 1
      ? dayName
      : t('health.dayMean', { day: dayName, readingCount: formatNumber(readingCount) })
  }

  return (
    <>
      <Column>
        <Row wrap justify="space-between">
          <Text color="secondaryText">{selectedDay ? describeDay(selectedDay) : meanLabel}</Text>
          {selectedDay ? (
            <TextButton label={t('health.clearDay')} onPress={() => setSelectedDate(undefined)} />
          ) : (
            status
          )}
        </Row>
        <Row wrap gap="xs" align="baseline">
          <Text variant="display">
            {selectedDay ? formatReadingValue(selectedDay) : formatStatistic(summary, 'mean')}
          </Text>
          <Text color="secondaryText">{formatUnit(summary.unit)}</Text>
        </Row>
      </Column>
      <MetricChart period={period} summary={summary} selectedDate={selectedDay?.day} onSelectDate={setSelectedDate} />
      <Row wrap justify="space-between">
        {FOOTER_STATISTICS.map(name => (
          <Statistic key={name} label={t(`health.statistics.${name}`)} value={formatStatistic(summary, name)} />
        ))}
        {isSteps && (
          <Statistic
            label={t('health.goalMet', { goal: formatNumber(period.stepGoal) })}
            value={t('health.goalDays', {
              goalDayCount: summary.days.filter(({ value }) => value >= period.stepGoal).length,
              dayCount: countDaysBetween(period.startDate, period.endDate) + 1,
            })}
          />
        )}
      </Row>
    </>
  )
}
