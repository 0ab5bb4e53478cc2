import type { FixtureRoutes } from '../createFixtureApp'

export function createCommunityRoutes(): FixtureRoutes {
  return {}
}
