import { type ChartLine, type ChartModel, createChartScale, listMarkedPoints } from '@/entities/health-sample'
import { lightTheme } from '@/shared/theme'

import { type Html, html } from './html'

const FRAME = { width: 680, height: 140, padding: { top: 8, right: 4, bottom: 22, left: 40 } }
const MAX_BAR_WIDTH = 36

const { colors } = lightTheme

/** Draws `model` as markup, since victory-native renders only to a screen. */
export function buildChartSvg(model: ChartModel): Html {
  const { dayWidth, scaleX, scaleY } = createChartScale(model, FRAME)
  const barWidth = Math.min(dayWidth * 0.65, MAX_BAR_WIDTH)
  const getRulePath = (value: number) => `M${FRAME.padding.left} ${scaleY(value)}H${FRAME.width}`

  function buildLine(line: ChartLine): Html[] {
    const color = colors[line.color]
    const polylines = line.segments.map(segment => {
      const points = segment.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')
      return html`<polyline points="${points}" stroke="${color}" />`
    })
    const dots = listMarkedPoints(model, line).map(
      ({ x, y }) => html`<circle cx="${scaleX(x)}" cy="${scaleY(y)}" r="2.5" fill="${color}" />`,
    )
    return [...polylines, ...dots]
  }

  const yAxis = model.yAxis.ticks.map(({ value, label }) => [
    html`<path d="${getRulePath(value)}" stroke="${colors.divider}" />`,
    html`<text x="${FRAME.padding.left - 8}" y="${scaleY(value) + 4}" text-anchor="end">${label}</text>`,
  ])
  const xAxis = model.xAxis.ticks.map(
    ({ value, label }) => html`<text x="${scaleX(value)}" y="${FRAME.height - 6}" text-anchor="middle">${label}</text>`,
  )
  const bars = model.bars.map(({ x, y, color }) => {
    const path = `M${scaleX(x)} ${scaleY(0)}V${scaleY(y)}`
    return html`<path d="${path}" stroke="${colors[color]}" stroke-width="${barWidth}" />`
  })
  const goalLine =
    model.goal !== null && html`<path d="${getRulePath(model.goal)}" stroke="${colors.text}" stroke-dasharray="4" />`

  return html`<svg viewBox="0 0 ${FRAME.width} ${FRAME.height}">
    ${[yAxis, xAxis, goalLine, bars, model.lines.map(buildLine)]}
  </svg>`
}
