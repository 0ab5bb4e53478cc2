import type { TFunction } from 'i18next'

import { addDays, countDaysBetween, formatDayAndMonth, formatNumber, formatWeekday } from '@/shared/lib'
import type { ColorName } from '@/shared/theme'

import { type HealthSummary, METRIC_APPEARANCES, type MetricSummary } from './metrics'

const DAYS_PER_WEEK = 7
const Y_INTERVAL_COUNT = 3
const Y_MARGIN_RATIO = 0.03
const DATE_TICK_COUNT = 4
const MAX_PERCENT = 100

/** `x` is a day's index in the period. */
interface ChartPoint {
  x: number
  y: number
}

export interface ChartTick {
  value: number
  label: string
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
  domain: { x: [number, number]; y: [number, number] }
  xTicks: ChartTick[]
  yTicks: ChartTick[]
  bars: (ChartPoint & { color: ColorName })[]
  lines: ChartLine[]
  goal: number | null
}

/** Returns a range with round ends that contains `min` and `max`, and a round distance between its ticks. */
function computeRoundRange(min: number, max: number): { low: number; high: number; step: number } {
  const minStep = (max - min) / Y_INTERVAL_COUNT
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  const step = magnitude * ([1, 2, 4, 5].find(multiple => multiple * magnitude >= minStep) ?? 10)
  return { low: Math.floor(min / step) * step, high: Math.ceil(max / step) * step, step }
}

function buildYTicks(min: number, max: number, formatValue: (value: number) => string) {
  const { low, high, step } = computeRoundRange(min, max)
  const values = Array.from({ length: Math.round((high - low) / step) + 1 }, (_, index) => low + index * step)
  return { low, high, ticks: values.map(value => ({ value, label: formatValue(value) })) }
}

function buildXTicks(startDate: string, dayCount: number): ChartTick[] {
  const isWeek = dayCount <= DAYS_PER_WEEK
  const tickCount = isWeek ? dayCount : DATE_TICK_COUNT
  return Array.from({ length: tickCount }, (_, index) => {
    const dayIndex = Math.floor(((index + 0.5) * dayCount) / tickCount)
    const date = addDays(startDate, dayIndex)
    return { value: dayIndex, label: isWeek ? formatWeekday(date) : formatDayAndMonth(date) }
  })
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

  function buildAxes({ low, high, ticks }: ReturnType<typeof buildYTicks>) {
    const domain: ChartModel['domain'] = { x: [-0.5, dayCount - 0.5], y: [low, high] }
    return { dayCount, domain, xTicks: buildXTicks(period.startDate, dayCount), yTicks: ticks }
  }

  const points = listPoints('value')
  const diastolicPoints = listPoints('diastolic')
  const values = [...points, ...diastolicPoints].map(point => point.y)

  if (metric === 'steps') {
    const goal = period.stepGoal
    const formatThousands = (value: number) => (value === 0 ? '0' : t('health.thousands', { value: value / 1000 }))
    return {
      ...buildAxes(buildYTicks(0, Math.max(goal, ...values), formatThousands)),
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
  const axes = buildAxes(buildYTicks(Math.min(...values) - margin, max, formatNumber))
  return { ...axes, bars: [], lines, goal: null }
}

/** Returns the points that get a dot: all of a week's, and otherwise those that no line passes through. */
export function listMarkedPoints({ dayCount }: ChartModel, { segments }: ChartLine): ChartPoint[] {
  return segments.filter(segment => dayCount <= DAYS_PER_WEEK || segment.length === 1).flat()
}

export interface ChartFrame {
  width: number
  height: number
  padding: { top: number; right: number; bottom: number; left: number }
}

/** Maps day indexes and values to positions in a frame. */
export function createChartScale({ dayCount, domain }: ChartModel, { width, height, padding }: ChartFrame) {
  const [minY, maxY] = domain.y
  const dayWidth = (width - padding.left - padding.right) / dayCount
  const plotHeight = height - padding.top - padding.bottom
  return {
    dayWidth,
    scaleX: (dayIndex: number) => padding.left + (dayIndex + 0.5) * dayWidth,
    scaleY: (value: number) => padding.top + ((maxY - value) / (maxY - minY)) * plotHeight,
  }
}
