import Droplet from 'lucide-react-native/icons/droplet'
import Footprints from 'lucide-react-native/icons/footprints'
import Gauge from 'lucide-react-native/icons/gauge'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Weight from 'lucide-react-native/icons/weight'
import Wind from 'lucide-react-native/icons/wind'

import type { Schemas } from '@/shared/api'
import type { HealthMetric } from '@/shared/device'
import { listKeys } from '@/shared/lib'
import type { IconAppearance } from '@/shared/ui'

export type HealthUnit = Schemas['HealthUnit']
export type HealthReading = Schemas['HealthReadingResponse']
export type HealthSummary = Schemas['HealthSummaryResponse']
export type MetricSummary = Schemas['MetricSummaryResponse']
export type HealthDay = Schemas['HealthDayResponse']

export const METRIC_APPEARANCES: Record<HealthMetric, IconAppearance> = {
  steps: { icon: Footprints, tone: 'green' },
  heartRate: { icon: HeartPulse, tone: 'rose' },
  bloodPressure: { icon: Gauge, tone: 'violet' },
  glucose: { icon: Droplet, tone: 'amber' },
  spo2: { icon: Wind, tone: 'blue' },
  weight: { icon: Weight, tone: 'teal' },
}

export const HEALTH_METRICS = listKeys(METRIC_APPEARANCES)
