import type { FixtureRoutes } from '../createFixtureApp'
import { accountRoutes } from './account'
import { createBookingRoutes } from './booking'

export function createDefaultRoutes(baseUrl: string): FixtureRoutes {
  return { ...accountRoutes, ...createBookingRoutes(baseUrl) }
}
