import { useTranslation } from 'react-i18next'

import type { HealthMetric } from '@/shared/device'
import { ChipSelect, SegmentedControl, type SelectProps } from '@/shared/ui'

import { HEALTH_METRICS } from './metrics'

export const DEFAULT_DAY_COUNT = 7

const DAY_COUNTS = [DEFAULT_DAY_COUNT, 30, 90]

export function PeriodSelect(props: Omit<SelectProps<number>, 'options'>) {
  const { t } = useTranslation()
  const options = DAY_COUNTS.map(count => ({ value: count, label: t('health.dayCount', { count }) }))

  return <SegmentedControl options={options} {...props} />
}

export function MetricSelect(props: Omit<SelectProps<HealthMetric>, 'options'>) {
  const { t } = useTranslation()
  const options = HEALTH_METRICS.map(metric => ({ value: metric, label: t(`health.metrics.${metric}`) }))

  return <ChipSelect options={options} {...props} />
}
