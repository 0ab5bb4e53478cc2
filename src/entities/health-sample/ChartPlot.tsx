import { memo } from 'react'
import Svg, { G, Line, Path, type PathProps, Text } from 'react-native-svg'
import { VictoryBar } from 'victory-native/lib/components/victory-bar'
import { VictoryLine } from 'victory-native/lib/components/victory-line'
import { Bar } from 'victory-native/lib/components/victory-primitives/bar'
import { Curve } from 'victory-native/lib/components/victory-primitives/curve'
import { Point } from 'victory-native/lib/components/victory-primitives/point'
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter'

import { typography, useTheme } from '@/shared/theme'

import { type ChartFrame, type ChartModel, createChartScale, listMarkedPoints } from './chartModel'

const BAR_WIDTH_RATIO = 0.6

/** Victory's own path also forwards props that react-native-svg does not support, such as accessibilityHint. */
function SeriesPath({ d, style }: { d?: string; style?: PathProps }) {
  return (
    <Path d={d} fill={style?.fill} stroke={style?.stroke} strokeWidth={style?.strokeWidth} strokeLinejoin="round" />
  )
}

interface ChartPlotProps {
  model: ChartModel
  frame: ChartFrame
}

function Axes({ model, frame }: ChartPlotProps) {
  const { colors } = useTheme()
  const { scaleX, scaleY } = createChartScale(model, frame)
  const { fontSize, fontFamily } = typography.caption
  const labelProps = { fontSize, fontFamily, fill: colors.secondaryText }
  const getRuleProps = (value: number) => ({
    x1: frame.padding.left,
    x2: frame.width,
    y1: scaleY(value),
    y2: scaleY(value),
  })

  return (
    <G>
      {model.xTicks.map(({ value, label }) => (
        <Text key={value} {...labelProps} x={[scaleX(value)]} y={[frame.height - 6]} textAnchor="middle">
          {label}
        </Text>
      ))}
      {model.yTicks.map(({ value, label }) => (
        <G key={value}>
          <Line {...getRuleProps(value)} stroke={colors.divider} />
          <Text {...labelProps} y={[scaleY(value) + fontSize / 3]}>
            {label}
          </Text>
        </G>
      ))}
      {model.goal !== null && (
        <Line {...getRuleProps(model.goal)} stroke={colors.secondaryText} strokeDasharray={[4, 4]} />
      )}
    </G>
  )
}

// The series are drawn in a plain Svg, because VictoryChart's container captures the drags that should scroll the list.
export const ChartPlot = memo(function ChartPlotContent({ model, frame }: ChartPlotProps) {
  const { colors } = useTheme()
  const seriesProps = { ...frame, domain: model.domain, standalone: false, groupComponent: <G /> }
  const barWidth = createChartScale(model, frame).dayWidth * BAR_WIDTH_RATIO

  return (
    <Svg width={frame.width} height={frame.height}>
      <Axes model={model} frame={frame} />
      <VictoryBar
        {...seriesProps}
        data={model.bars.map(bar => ({ ...bar, fill: colors[bar.color] }))}
        dataComponent={<Bar pathComponent={<SeriesPath />} />}
        barWidth={barWidth}
        cornerRadius={barWidth / 4}
        style={{ data: { fill: ({ datum }) => datum.fill } }}
      />
      {model.lines.map(line => (
        <G key={line.name}>
          <VictoryLine
            {...seriesProps}
            // Victory breaks a line at a null value.
            data={line.segments.flatMap(segment => [...segment, { ...segment.at(-1), y: null }])}
            dataComponent={<Curve pathComponent={<SeriesPath />} />}
            style={{ data: { stroke: colors[line.color], strokeWidth: 2 } }}
          />
          <VictoryScatter
            {...seriesProps}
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
