import type { FixtureRoutes } from '../createFixtureApp'

export function createHealthRoutes(): FixtureRoutes {
  return {}
}
