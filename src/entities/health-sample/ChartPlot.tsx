import { memo } from 'react'
import Svg, { G } from 'react-native-svg'
import { VictoryAxis } from 'victory-native/lib/components/victory-axis'
import { VictoryBar } from 'victory-native/lib/components/victory-bar'
import { VictoryLine } from 'victory-native/lib/components/victory-line'
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter'

import { typography, useTheme } from '@/shared/theme'

import { type ChartModel, type ChartTick, listMarkedPoints } from './chartModel'

export const CHART_HEIGHT = 180
export const CHART_PADDING = { top: 10, right: 2, bottom: 26, left: 38 }

const BAR_WIDTH_RATIO = 0.6

export function getDayWidth(model: ChartModel, chartWidth: number): number {
  return (chartWidth - CHART_PADDING.left - CHART_PADDING.right) / model.dayCount
}

function getTickProps(ticks: ChartTick[]) {
  return { tickValues: ticks.map(tick => tick.value), tickFormat: ticks.map(tick => tick.label) }
}

// The series are drawn in a plain Svg, because VictoryChart's container claims every touch and blocks scrolling.
export const ChartPlot = memo(function ChartPlotContent({ model, width }: { model: ChartModel; width: number }) {
  const { colors } = useTheme()
  const { domain, goal } = model
  const frame = {
    standalone: false,
    width,
    height: CHART_HEIGHT,
    padding: CHART_PADDING,
    domain,
    groupComponent: <G />,
  }
  const { fontSize, fontFamily } = typography.caption
  const axisStyle = {
    axis: { stroke: 'none' },
    tickLabels: { fontSize, fontFamily, letterSpacing: 0, fill: colors.secondaryText, padding: 6 },
  }
  const barWidth = getDayWidth(model, width) * BAR_WIDTH_RATIO

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <VictoryAxis {...frame} {...getTickProps(model.xTicks)} style={axisStyle} />
      <VictoryAxis
        {...frame}
        {...getTickProps(model.yTicks)}
        dependentAxis
        style={{ ...axisStyle, grid: { stroke: colors.divider } }}
      />
      {goal !== null && (
        <VictoryLine
          {...frame}
          data={domain.x.map(x => ({ x, y: goal }))}
          style={{ data: { stroke: colors.secondaryText, strokeWidth: 1, strokeDasharray: '4,4' } }}
        />
      )}
      {model.bars.length > 0 && (
        <VictoryBar
          {...frame}
          data={model.bars.map(bar => ({ ...bar, fill: colors[bar.color] }))}
          barWidth={barWidth}
          cornerRadius={barWidth / 4}
          style={{ data: { fill: ({ datum }) => datum.fill } }}
        />
      )}
      {model.lines.map(line => (
        <G key={line.name}>
          <VictoryLine
            {...frame}
            // Victory breaks a line at a null value.
            data={line.segments.flatMap(segment => [...segment, { ...segment.at(-1), y: null }])}
            style={{ data: { stroke: colors[line.color], strokeWidth: 2, strokeLinejoin: 'round' } }}
          />
          <VictoryScatter
            {...frame}
            data={listMarkedPoints(model, line)}
            size={3}
            style={{ data: { fill: colors[line.color] } }}
          />
        </G>
      ))}
    </Svg>
  )
})
