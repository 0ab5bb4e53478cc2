import { memo } from 'react'
import Svg, { G } from 'react-native-svg'
import { VictoryAxis } from 'victory-native/lib/components/victory-axis'
import { VictoryBar } from 'victory-native/lib/components/victory-bar'
import { VictoryLabel } from 'victory-native/lib/components/victory-label'
import { VictoryLine } from 'victory-native/lib/components/victory-line'
import { Bar } from 'victory-native/lib/components/victory-primitives/bar'
import { Curve } from 'victory-native/lib/components/victory-primitives/curve'
import { Point } from 'victory-native/lib/components/victory-primitives/point'
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter'

import { spacing, typography, useTheme } from '@/shared/theme'

import type { ChartAxis } from './chartAxes'
import { type ChartModel, listMarkedPoints } from './chartModel'
import { AxisLine, LabelText, SeriesPath } from './chartPrimitives'
import { type ChartFrame, createChartScale } from './chartScale'

const BAR_WIDTH_RATIO = 0.6

function getAxisProps({ ticks }: ChartAxis) {
  return {
    tickValues: ticks.map(tick => tick.value),
    tickFormat: ticks.map(tick => tick.label),
    axisComponent: <AxisLine />,
    gridComponent: <AxisLine />,
    tickLabelComponent: <VictoryLabel textComponent={<LabelText />} />,
  }
}

interface ChartPlotProps {
  model: ChartModel
  frame: ChartFrame
}

// The parts are drawn in a plain Svg, because VictoryChart's container captures the drags that should scroll the list.
export const ChartPlot = memo(function ChartPlotContent({ model, frame }: ChartPlotProps) {
  const { colors } = useTheme()
  const domain = { x: model.xAxis.domain, y: model.yAxis.domain }
  const plotProps = { ...frame, domain, standalone: false, groupComponent: <G /> }
  const { fontSize, fontFamily } = typography.caption
  const labelStyle = { fontSize, fontFamily, fill: colors.secondaryText }
  const barWidth = createChartScale(model, frame).dayWidth * BAR_WIDTH_RATIO

  return (
    <Svg width={frame.width} height={frame.height}>
      <VictoryAxis
        {...plotProps}
        {...getAxisProps(model.xAxis)}
        style={{ axis: { stroke: 'none' }, tickLabels: { ...labelStyle, padding: spacing.sm } }}
      />
      <VictoryAxis
        {...plotProps}
        {...getAxisProps(model.yAxis)}
        dependentAxis
        // By default the axis crosses at x = 0, which is the center of the first day.
        offsetX={frame.padding.left}
        style={{
          axis: { stroke: 'none' },
          grid: { stroke: colors.divider },
          tickLabels: { ...labelStyle, padding: frame.padding.left, textAnchor: 'start' },
        }}
      />
      {model.goal !== null && (
        <VictoryLine
          {...plotProps}
          data={domain.x.map(x => ({ x, y: model.goal }))}
          dataComponent={<Curve pathComponent={<SeriesPath />} />}
          style={{ data: { stroke: colors.secondaryText, strokeWidth: 1, strokeDasharray: '4 4' } }}
        />
      )}
      <VictoryBar
        {...plotProps}
        data={model.bars.map(bar => ({ ...bar, fill: colors[bar.color] }))}
        dataComponent={<Bar pathComponent={<SeriesPath />} />}
        barWidth={barWidth}
        cornerRadius={barWidth / 4}
        style={{ data: { fill: ({ datum }) => datum.fill } }}
      />
      {model.lines.map(line => (
        <G key={line.name}>
          <VictoryLine
            {...plotProps}
            // Victory breaks a line at a null value.
            data={line.segments.flatMap(segment => [...segment, { ...segment.at(-1), y: null }])}
            dataComponent={<Curve pathComponent={<SeriesPath />} />}
            style={{ data: { stroke: colors[line.color], strokeWidth: 2 } }}
          />
          <VictoryScatter
            {...plotProps}
            data={listMarkedPoints(model, line)}
            dataComponent={<Point pathComponent={<SeriesPath />} />}
            size={3}
            style={{ data: { fill: colors[line.color] } }}
          />
        </G>
      ))}
    </Svg>
  )
})
