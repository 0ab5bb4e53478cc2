import type { TFunction } from 'i18next'

import { countDaysBetween, formatNumber } from '@/shared/lib'
import type { ColorName } from '@/shared/theme'

import { buildDayAxis, buildValueAxis, type ChartAxis, DAYS_PER_WEEK } from './chartAxes'
import { type HealthSummary, METRIC_APPEARANCES, type MetricSummary } from './metrics'

const Y_MARGIN_RATIO = 0.03
const MAX_PERCENT = 100

/** `x` is a day's index in the period. */
interface ChartPoint {
  x: number
  y: number
}

export interface ChartLine {
  name: string
  color: ColorName
  /** Runs of consecutive days. No line is drawn between two runs, so a gap stays a gap. */
  segments: ChartPoint[][]
}

/** What a chart shows, independent of whether the screen or the PDF draws it. */
export interface ChartModel {
  dayCount: number
  xAxis: ChartAxis
  yAxis: ChartAxis
  bars: (ChartPoint & { color: ColorName })[]
  lines: ChartLine[]
  goal: number | null
}

function splitAtGaps(points: ChartPoint[]): ChartPoint[][] {
  const segments: ChartPoint[][] = []
  for (const point of points) {
    const lastSegment = segments.at(-1)
    if (lastSegment?.at(-1)?.x === point.x - 1) {
      lastSegment.push(point)
    } else {
      segments.push([point])
    }
  }
  return segments
}

export function buildChartModel(period: HealthSummary, { metric, days }: MetricSummary, t: TFunction): ChartModel {
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1

  function listPoints(key: 'value' | 'diastolic'): ChartPoint[] {
    return days.flatMap(day =>
      day[key] === null ? [] : { x: countDaysBetween(period.startDate, day.day), y: day[key] },
    )
  }

  const xAxis = buildDayAxis(period.startDate, dayCount)
  const points = listPoints('value')
  const diastolicPoints = listPoints('diastolic')
  const values = [...points, ...diastolicPoints].map(point => point.y)

  if (metric === 'steps') {
    const goal = period.stepGoal
    const formatThousands = (value: number) => (value === 0 ? '0' : t('health.thousands', { value: value / 1000 }))
    return {
      dayCount,
      xAxis,
      yAxis: buildValueAxis(0, Math.max(goal, ...values), formatThousands),
      bars: points.map(point => ({ ...point, color: point.y >= goal ? 'primary' : 'chartMuted' })),
      lines: [],
      goal,
    }
  }

  const line = { color: METRIC_APPEARANCES[metric].tone, segments: splitAtGaps(points) }
  const lines: ChartLine[] =
    metric === 'bloodPressure'
      ? [
          { ...line, name: t('health.systolic') },
          { name: t('health.diastolic'), color: 'teal', segments: splitAtGaps(diastolicPoints) },
        ]
      : [{ ...line, name: t(`health.metrics.${metric}`) }]
  // The margin keeps points off the chart's edges, and a small change from looking like a large one.
  const margin = Math.max(1, Math.min(...values) * Y_MARGIN_RATIO)
  const max = metric === 'spo2' ? MAX_PERCENT : Math.max(...values) + margin
  const yAxis = buildValueAxis(Math.min(...values) - margin, max, formatNumber)
  return { dayCount, xAxis, yAxis, bars: [], lines, goal: null }
}

/** Returns the points that get a dot: all of a week's, and otherwise those that no line passes through. */
export function listMarkedPoints({ dayCount }: ChartModel, { segments }: ChartLine): ChartPoint[] {
  return segments.filter(segment => dayCount <= DAYS_PER_WEEK || segment.length === 1).flat()
}
