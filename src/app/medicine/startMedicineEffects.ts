import { onlineManager } from '@tanstack/react-query'

import { getMedicinesQueryOptions, MEDICINES_QUERY_KEY } from '@/entities/medicine'
import { getMembersQueryOptions, MEMBERS_QUERY_KEY } from '@/entities/member'
import { getUpcomingBookingsQueryOptions } from '@/features/sync-reminders'
import type { Services } from '@/shared/services'

import { applyDeferredResponses, applyNotificationResponse } from './applyNotificationResponse'
import { removeDeletedMemberData } from './removeDeletedMemberData'
import { startOutboxFlushing } from './startOutboxFlushing'
import { startReminderSyncing } from './startReminderSyncing'
import { subscribeToQuery } from './subscribeToQuery'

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
