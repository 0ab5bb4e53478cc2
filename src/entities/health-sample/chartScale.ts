import type { ChartModel } from './chartModel'

export interface ChartFrame {
  width: number
  height: number
  padding: { top: number; right: number; bottom: number; left: number }
}

/** Maps day indexes and values to positions in a frame. */
export function createChartScale({ dayCount, yAxis }: ChartModel, { width, height, padding }: ChartFrame) {
  const [minY, maxY] = yAxis.domain
  const dayWidth = (width - padding.left - padding.right) / dayCount
  const plotHeight = height - padding.top - padding.bottom
  return {
    dayWidth,
    scaleX: (dayIndex: number) => padding.left + (dayIndex + 0.5) * dayWidth,
    scaleY: (value: number) => padding.top + ((maxY - value) / (maxY - minY)) * plotHeight,
  }
}
