import { MEDICINES_QUERY_KEY } from '@/entities/medicine'
import { MEMBERS_QUERY_KEY } from '@/entities/member'
import {
  cancelAllReminders,
  createReminderSync,
  getUpcomingBookingsQueryOptions,
  PERMISSIONS_QUERY_KEY,
} from '@/features/sync-reminders'
import type { Services } from '@/shared/services'

import { createSerialTask } from './createSerialTask'
import { subscribeToQuery } from './subscribeToQuery'

/** Plans reminders whenever one of their sources changes, and returns a function that requests a pass. */
export function startReminderSyncing(services: Services): () => Promise<void> {
  const { api, auth, stores } = services
  const syncReminders = createReminderSync(services)
  let wasAccountRemoved = false

  const requestSync = createSerialTask(async () => {
    await services.hydration
    const isSignedOut = auth.store.persist.hasHydrated() && auth.store.getState().status === 'signedOut'
    try {
      if (wasAccountRemoved || isSignedOut) {
        wasAccountRemoved = false
        await cancelAllReminders(services)
      }
      if (!isSignedOut) {
        await syncReminders()
      }
      stores.reminderStatus.setState({ hasSyncFailed: false })
    } catch (error) {
      console.warn('Scheduling reminders failed', error)
      stores.reminderStatus.setState({ hasSyncFailed: true })
    }
  })

  auth.onAccountRemoved(() => {
    wasAccountRemoved = true
    requestSync()
  })
  for (const store of [stores.doseOutbox, stores.doseSnoozes, stores.reminderOptions, stores.preferences]) {
    store.subscribe(requestSync)
  }
  const bookingsQueryKey = getUpcomingBookingsQueryOptions(api).queryKey
  for (const queryKey of [MEDICINES_QUERY_KEY, MEMBERS_QUERY_KEY, PERMISSIONS_QUERY_KEY, bookingsQueryKey]) {
    subscribeToQuery(services, queryKey, requestSync)
  }
  requestSync()
  return requestSync
}
