import fc from 'fast-check'

import { i18n } from '@/shared/i18n'

import { buildHealthDay, buildHealthSummary, buildMetricSummary } from '../../../dev/fixture-server/builders/health'
import { buildChartModel } from './chartModel'

/** The period is 5 to 11 January. */
function buildModel(metric, valueByDay) {
  const days = Object.entries(valueByDay).map(([day, value]) => buildHealthDay(day, value))
  return buildChartModel(buildHealthSummary(), buildMetricSummary({ metric, days }), i18n.t)
}

it('breaks a line at a day without readings', () => {
  const { lines } = buildModel('glucose', { '2027-01-05': 90, '2027-01-06': 95, '2027-01-08': 92 })

  expect(lines[0].segments.map(segment => segment.map(point => point.x))).toEqual([[0, 1], [3]])
})

it('keeps zero and the goal on a step chart', () => {
  expect(buildModel('steps', { '2027-01-11': 300 }).yAxis.domain).toEqual([0, 8000])
})

it('ends the blood oxygen axis at 100%', () => {
  expect(buildModel('spo2', { '2027-01-11': 100 }).yAxis.domain[1]).toBe(100)
})

describe('the value axis of any two weights', () => {
  function assertForAnyWeights(checkAxis) {
    const weight = fc.integer({ min: 10, max: 5000 }).map(tenths => tenths / 10)
    fc.assert(
      fc.property(weight, weight, (first, second) => {
        checkAxis(buildModel('weight', { '2027-01-10': first, '2027-01-11': second }).yAxis, [first, second])
      }),
    )
  }

  it('extends past both', () => {
    assertForAnyWeights(({ domain }, weights) => {
      expect(domain[0]).toBeLessThan(Math.min(...weights))
      expect(domain[1]).toBeGreaterThan(Math.max(...weights))
    })
  })

  it('has at most five ticks', () => {
    assertForAnyWeights(({ ticks }) => expect(ticks.length).toBeLessThanOrEqual(5))
  })

  it('repeats no label', () => {
    assertForAnyWeights(({ ticks }) => expect(new Set(ticks.map(tick => tick.label)).size).toBe(ticks.length))
  })
})
