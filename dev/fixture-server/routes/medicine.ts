import type { FixtureRoutes } from '../createFixtureApp'

export function createMedicineRoutes(): FixtureRoutes {
  return {}
}
