import type { FixtureRoutes } from '../createFixtureApp'
import { accountRoutes } from './account'
import { createBookingRoutes } from './booking'
import { createCommunityRoutes } from './community'
import { createHealthRoutes } from './health'
import { createMedicineRoutes } from './medicine'
import { createNearbyRoutes } from './nearby'

export function createDefaultRoutes(baseUrl: string): FixtureRoutes {
  return {
    ...accountRoutes,
    ...createNearbyRoutes(),
    ...createBookingRoutes(baseUrl),
    ...createMedicineRoutes(),
    ...createHealthRoutes(),
    ...createCommunityRoutes(),
  }
}
