import type { FixtureRoutes } from '../createFixtureApp'
import { accountRoutes } from './account'
import { createBookingRoutes } from './booking'
import { createCommunityRoutes } from './community'
import { createHealthRoutes } from './health'
import { createMedicineRoutes } from './medicine'
import { nearbyRoutes } from './nearby'

export function createDefaultRoutes(baseUrl: string): FixtureRoutes {
  return {
    ...accountRoutes,
    ...nearbyRoutes,
    ...createBookingRoutes(baseUrl),
    ...createMedicineRoutes(),
    ...createHealthRoutes(),
    ...createCommunityRoutes(),
  }
}
