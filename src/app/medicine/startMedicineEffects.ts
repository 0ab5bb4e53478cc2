import { matchQuery, onlineManager, type QueryKey } from '@tanstack/react-query'

import { flushOutbox, getMedicinesQueryOptions, MEDICINES_QUERY_KEY } from '@/entities/medicine'
import { getMembersQueryOptions, MEMBERS_QUERY_KEY } from '@/entities/member'
import {
  cancelAllReminders,
  createReminderSync,
  getUpcomingBookingsQueryOptions,
  PERMISSIONS_QUERY_KEY,
} from '@/features/sync-reminders'
import type { Services } from '@/shared/services'

import { applyDeferredResponses, applyNotificationResponse } from './applyNotificationResponse'
import { createSerialTask } from './createSerialTask'
import { removeDeletedMemberData } from './removeDeletedMemberData'

const FLUSH_RETRY_DELAY_MS = 15_000

/** Calls `listener` each time a query under `queryKey` is fetched or written. */
function subscribeToQuery({ queryClient }: Services, queryKey: QueryKey, listener: () => void): void {
  queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && matchQuery({ queryKey }, event.query)) {
      listener()
    }
  })
}

function startOutboxFlushing(services: Services): () => Promise<void> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  const requestFlush = createSerialTask(async () => {
    await services.hydration
    clearTimeout(retryTimer)
    if (!(await flushOutbox(services))) {
      retryTimer = setTimeout(requestFlush, FLUSH_RETRY_DELAY_MS)
    }
  })

  services.stores.doseOutbox.subscribe(requestFlush)
  // Medicines are fetched on open, on reconnection and after sign-in, and a response shows that the server is up.
  subscribeToQuery(services, MEDICINES_QUERY_KEY, requestFlush)
  return requestFlush
}

function startReminderSyncing(services: Services): () => Promise<void> {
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

/** Picks up changes made on another phone. A failed fetch leaves its cached data in place. */
async function refetchReminderSources({ api, auth, queryClient }: Services): Promise<void> {
  if (onlineManager.isOnline() && auth.store.getState().status === 'signedIn') {
    // A retry would wait until the app is in the foreground.
    const overrides = { staleTime: 0, retry: false }
    await Promise.allSettled([
      queryClient.query({ ...getMedicinesQueryOptions(api), ...overrides }),
      queryClient.query({ ...getMembersQueryOptions(api), ...overrides }),
      queryClient.infiniteQuery({ ...getUpcomingBookingsQueryOptions(api), ...overrides }),
    ])
  }
}

/** Keeps the outbox flushed and the reminders scheduled, whether or not a React tree is mounted. */
export function startMedicineEffects(services: Services): void {
  subscribeToQuery(services, MEMBERS_QUERY_KEY, () => removeDeletedMemberData(services))
  subscribeToQuery(services, MEDICINES_QUERY_KEY, () => applyDeferredResponses(services))
  const requestFlush = startOutboxFlushing(services)
  const requestSync = startReminderSyncing(services)

  services.device.notifications.onResponse(async response => {
    await services.hydration
    // Local work comes first, because the system can end a background task while a request is waiting.
    await applyNotificationResponse(services, response)
    await requestSync()
    await requestFlush()
    await refetchReminderSources(services)
    await requestSync()
  })
}
