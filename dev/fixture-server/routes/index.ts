import type { FixtureRoutes } from '../createFixtureApp'
import { accountRoutes } from './account'
import { createBookingRoutes } from './booking'
import { createCommunityRoutes } from './community'
import { createHealthRoutes } from './health'
import { createMedicineRoutes } from './medicine'

export function createDefaultRoutes(baseUrl: string): FixtureRoutes {
  return {
    ...accountRoutes,
    ...createBookingRoutes(baseUrl),
    ...createMedicineRoutes(),
    ...createHealthRoutes(),
    ...createCommunityRoutes(),
  }
}
