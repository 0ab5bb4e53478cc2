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
import { formatDay, formatNumber } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Button, Column, Row, Text, TextButton } from '@/shared/ui'

import { PeriodStatistics } from './PeriodStatistics'

interface TrendProps {
  period: HealthSummary
  summary: MetricSummary
  /** Shown beside the headline while no day is selected. */
  status: ReactNode
  onShowReadings(day: string): void
}

export function Trend({ period, summary, status, onShowReadings }: TrendProps) {
  const { t } = useTranslation()
  const now = useNow()
  const [selectedDate, setSelectedDate] = useState<string>()
  const selectedDay = summary.days.find(({ day }) => day === selectedDate)
  const isSteps = summary.metric === 'steps'
  const metricName = t(`health.metrics.${summary.metric}`)
  const meanLabel = isSteps ? t('health.dailyAverage') : t('health.metricAverage', { metric: metricName.toLowerCase() })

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
            <TextButton label={t('health.showAverage')} onPress={() => setSelectedDate(undefined)} />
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
      {selectedDay ? (
        <Button
          variant="tonal"
          size="small"
          label={t('health.showReadings')}
          onPress={() => onShowReadings(selectedDay.day)}
        />
      ) : (
        <PeriodStatistics period={period} summary={summary} />
      )}
    </>
  )
}
