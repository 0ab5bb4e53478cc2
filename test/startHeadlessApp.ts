import { getDayRange, getMedicinesQueryOptions, listDoses, type Medicine } from '@/entities/medicine'
import { getMembersQueryOptions } from '@/entities/member'
import { getUpcomingBookingsQueryOptions } from '@/features/sync-reminders'
import { toIst } from '@/shared/lib'

import { FIXTURE_NOW } from '../dev/fixture-server/builders/account'
import type { FixtureRoutes } from '../dev/fixture-server/createFixtureApp'
import { createMedicineRoutes } from '../dev/fixture-server/routes/medicine'
import { createTestServices } from './createTestServices'
import { createCoreTestDevice } from './device/core'
import { createTestNotifications } from './device/notification'

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0)
}

/** Starts the app's services with no React tree, signed in, and with the reminders of `medicines` scheduled. */
export async function startHeadlessApp(
  medicines: Medicine[],
  options: { routes?: FixtureRoutes; permissions?: object } = {},
) {
  const { center, notifications } = createTestNotifications(options.permissions)
  let now = new Date(FIXTURE_NOW)
  const device = { notifications, clock: { getNow: () => now }, tokenStorage: createCoreTestDevice().tokenStorage }
  const routes = { ...createMedicineRoutes(medicines), ...options.routes }

  const app = {
    center,
    notifications,
    services: await createTestServices({ device, routes }),

    async refetchQueries() {
      const { api, queryClient } = app.services
      const overrides = { staleTime: 0, retry: false }
      await Promise.allSettled([
        queryClient.query({ ...getMedicinesQueryOptions(api), ...overrides }),
        queryClient.query({ ...getMembersQueryOptions(api), ...overrides }),
        queryClient.infiniteQuery({ ...getUpcomingBookingsQueryOptions(api), ...overrides }),
      ])
      await flushPromises()
    },

    /** Replaces the services with new ones that know only what is in storage. */
    async restart(routeOverrides: FixtureRoutes = {}) {
      jest.clearAllTimers()
      app.services = await createTestServices({ device, routes: { ...routes, ...routeOverrides }, isSignedIn: false })
      await flushPromises()
    },

    /** Sets the clock to an IST time in January 2027, such as "11 20:00", and returns the notifications that fire. */
    setClock(dayAndTime: string) {
      now = new Date(`2027-01-${dayAndTime.replace(' ', 'T')}+05:30`)
      return center.fireDueNotifications(now)
    },

    /** The times of the pending dose reminders, in the format of `setClock`. */
    listReminderTimes: () =>
      center.store
        .getState()
        .pending.filter(notification => notification.hasDoseActions)
        .map(notification => toIst(notification.fireAtMs).format('DD HH:mm')),

    listDoses: (date = '2027-01-11') =>
      listDoses({
        medicines: app.services.queryClient.getQueryData(getMedicinesQueryOptions(app.services.api).queryKey) ?? [],
        outboxEntries: app.services.stores.doseOutbox.getState().entries,
        range: getDayRange(date),
        nowMs: now.getTime(),
      }),

    listOutboxStates: () => app.services.stores.doseOutbox.getState().entries.map(entry => entry.state),

    async listServerLogs() {
      const { data } = await app.services.api.GET('/medicines')
      return data.items.flatMap(medicine => medicine.recentLogs)
    },
  }
  await app.refetchQueries()
  // The query cache reaches storage after a throttle delay.
  await jest.advanceTimersByTimeAsync(3000)
  return app
}
