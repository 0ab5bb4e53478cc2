import { addDays, getIstDate } from '@/shared/lib/time'

import { FIXTURE_NOW } from '../builders/account'
import { buildHealthSummary, buildMetricSummary, buildReading } from '../builders/health'
import { buildPage, type FixtureRoutes } from '../createFixtureApp'

export function createHealthRoutes(): FixtureRoutes {
  let readings = [buildReading(), buildReading({ id: 2, value: 9100, at: '2027-01-06T15:00:00Z' })]

  return {
    'GET /health-summary': ({ params: { days, metric = 'steps' } }) =>
      buildHealthSummary({
        startDate: addDays(FIXTURE_NOW, 1 - Number(days)),
        metrics: metric === 'steps' ? [buildMetricSummary()] : [],
      }),
    'GET /health-samples': ({ params: { day } }) =>
      buildPage(readings.filter(({ at }) => day === undefined || getIstDate(at) === day)),
    'POST /health-samples': ({ body }) => ({ storedCount: body.samples.length, rejectedCount: 0 }),
    'DELETE /health-samples/{sample_id}': ({ params }) => {
      readings = readings.filter(({ id }) => id !== Number(params.sample_id))
      return null
    },
  }
}
