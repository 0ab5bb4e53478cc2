import type { HealthDevice } from '@/shared/device'

export function createHealthTestDevice(): HealthDevice {
  return {}
}
