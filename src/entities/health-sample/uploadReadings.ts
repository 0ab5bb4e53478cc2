import { type ApiClient, readBody, type Schemas } from '@/shared/api'
import type { HealthMetric, RawReading } from '@/shared/device'

/** The server's limit. It is even, so the two samples of a blood pressure always share a batch. */
const MAX_BATCH_SIZE = 2000

interface ReadingsUpload {
  memberId: string
  metric: HealthMetric
  source: Schemas['HealthSource']
  readings: RawReading[]
}

function buildSamples({ metric, source, readings }: ReadingsUpload): Schemas['HealthSampleInput'][] {
  if (metric !== 'bloodPressure') {
    return readings.map(({ value, unit, at }) => ({ metric, value, unit, at, source }))
  }
  return readings.flatMap(({ value, diastolic, unit, at }) => {
    const systolicSample = { metric: 'bpSys', value, unit, at, source } as const
    return diastolic === undefined
      ? [systolicSample]
      : [systolicSample, { ...systolicSample, metric: 'bpDia', value: diastolic } as const]
  })
}

/** Returns the number of readings that were new. Repeating an upload is safe, since the server ignores duplicates. */
export async function uploadReadings(api: ApiClient, upload: ReadingsUpload): Promise<number> {
  const samples = buildSamples(upload)
  let storedCount = 0
  for (let index = 0; index < samples.length; index += MAX_BATCH_SIZE) {
    const body = { memberId: upload.memberId, samples: samples.slice(index, index + MAX_BATCH_SIZE) }
    const result = await readBody(api.POST('/health-samples', { body }))
    storedCount += result.storedCount
  }
  return storedCount
}
