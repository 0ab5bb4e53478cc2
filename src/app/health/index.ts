import type { Services } from '@/shared/services'

export function createHealthStores() {
  return {}
}

export function startHealthEffects(_services: Services): void {}

export function HealthEffects() {
  return null
}
