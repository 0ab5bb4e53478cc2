import { createAppServices } from '@/app'
import type { Device } from '@/shared/device'

import { buildAccount } from '../dev/fixture-server/builders/account'
import { createFixtureApp, type FixtureRoutes } from '../dev/fixture-server/createFixtureApp'
import { createDefaultRoutes } from '../dev/fixture-server/routes'
import { createTestDevice } from './device'

const API_URL = 'https://kushal.test'

export interface TestServicesOptions {
  /** Replace the fixture server's default handlers. */
  routes?: FixtureRoutes
  device?: Partial<Device>
  isSignedIn?: boolean
}

/** Starts the app's services. A second call in one test is a restart: it finds what the first one stored. */
export async function createTestServices({ routes, device, isSignedIn = true }: TestServicesOptions = {}) {
  const fixtureApp = createFixtureApp({ ...createDefaultRoutes(API_URL), ...routes })
  globalThis.fetch = jest.fn(async request => fixtureApp.fetch(request))

  const services = createAppServices({ device: { ...createTestDevice(), ...device }, apiUrl: API_URL })
  await services.hydration
  if (isSignedIn) {
    await services.auth.signIn({ token: 'test-token', userId: buildAccount().id })
  }
  return services
}
