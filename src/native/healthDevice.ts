import type { HealthDevice } from '@/shared/device'

export const healthDevice: HealthDevice = {}
