import { i18n } from '@/shared/i18n'
import { formatFullDate, formatNumber } from '@/shared/lib'

import type { HealthSummary, HealthUnit, MetricSummary } from './metrics'

/** "7,891", or "122/80" for a blood pressure. */
export function formatReadingValue({ value, diastolic }: { value: number; diastolic: number | null }): string {
  return diastolic === null ? formatNumber(value) : `${formatNumber(value)}/${formatNumber(diastolic)}`
}

export function formatStatistic(summary: MetricSummary, name: keyof MetricSummary['statistics']): string {
  return formatReadingValue({ value: summary.statistics[name], diastolic: summary.diastolicStatistics?.[name] ?? null })
}

/** Unit symbols are the same in every language. */
export function formatUnit(unit: HealthUnit): string {
  return unit === 'steps' ? i18n.t('health.stepsUnit') : unit
}

/** "7,891 steps", or "97%" with no space. */
export function appendUnit(valueText: string, unit: HealthUnit): string {
  return unit === '%' ? `${valueText}%` : `${valueText} ${formatUnit(unit)}`
}

/** "5 January 2027 – 11 January 2027" */
export function formatPeriod({ startDate, endDate }: Pick<HealthSummary, 'startDate' | 'endDate'>): string {
  return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`
}
