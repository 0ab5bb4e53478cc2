import type { HealthMetric } from '@/shared/device'

/** Both screens are about the selected member. */
export type HealthRoutes = {
  ReadingForm: { metric: HealthMetric }
  HealthExport: { dayCount: number }
}
