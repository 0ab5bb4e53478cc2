import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type GestureResponderEvent, View } from 'react-native'

import { countDaysBetween } from '@/shared/lib'
import { createStylesHook, radius, useTheme } from '@/shared/theme'
import { Column, Row, Text } from '@/shared/ui'

import { buildChartModel, type ChartLine } from './chartModel'
import { ChartPlot } from './ChartPlot'
import { createChartScale } from './chartScale'
import { formatStatistic, formatUnit } from './format'
import type { HealthSummary, MetricSummary } from './metrics'

const CHART_HEIGHT = 170
const CHART_PADDING = { top: 10, right: 2, bottom: 26, left: 36 }

interface MetricChartProps {
  period: HealthSummary
  summary: MetricSummary
  selectedDate: string | undefined
  onSelectDate(date: string | undefined): void
}

function Legend({ lines }: { lines: ChartLine[] }) {
  const styles = useStyles()
  const { colors } = useTheme()

  return (
    <Row aria-hidden wrap gap="lg" justify="center">
      {lines.map(({ name, color }) => (
        <Row key={name} gap="xs">
          <View style={[styles.legendDot, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="secondaryText">
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  )
}

/** Touching or dragging selects the nearest day that has a value. */
export function MetricChart({ period, summary, selectedDate, onSelectDate }: MetricChartProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  const model = useMemo(() => buildChartModel(period, summary, t), [period, summary, t])
  const frame = useMemo(() => ({ width, height: CHART_HEIGHT, padding: CHART_PADDING }), [width])
  const { dayWidth, scaleX } = createChartScale(model, frame)
  const getDayCenter = (date: string) => scaleX(countDaysBetween(period.startDate, date))

  function selectNearestDate({ nativeEvent }: GestureResponderEvent) {
    const distances = summary.days.map(({ day }) => Math.abs(getDayCenter(day) - nativeEvent.locationX))
    onSelectDate(summary.days[distances.indexOf(Math.min(...distances))]?.day)
  }

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('health.chartDescription', {
          metric: t(`health.metrics.${summary.metric}`),
          recordedDayCount: summary.days.length,
          dayCount: model.dayCount,
          mean: formatStatistic(summary, 'mean'),
          min: formatStatistic(summary, 'min'),
          max: formatStatistic(summary, 'max'),
          unit: formatUnit(summary.unit),
        })}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestDate}
        onResponderMove={selectNearestDate}
        // The list took the touch, so it was a scroll.
        onResponderTerminate={() => onSelectDate(undefined)}
      >
        <View style={styles.plot}>
          {selectedDate !== undefined && (
            <View style={[styles.highlight, { left: getDayCenter(selectedDate) - dayWidth / 2, width: dayWidth }]} />
          )}
          {width > 0 && <ChartPlot model={model} frame={frame} />}
        </View>
      </View>
      {model.lines.length > 1 && <Legend lines={model.lines} />}
    </Column>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  // `locationX` is relative to the touched view, so no child of the responder may receive a touch.
  plot: { height: CHART_HEIGHT, pointerEvents: 'none' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: CHART_PADDING.bottom,
    borderRadius: radius.badge,
    backgroundColor: colors.outline,
    opacity: 0.25,
  },
  legendDot: { width: 8, height: 8, borderRadius: radius.pill },
}))
