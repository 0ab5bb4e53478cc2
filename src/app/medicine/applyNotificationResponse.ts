import {
  getMedicinesQueryOptions,
  isDoseLogged,
  listDoses,
  logDoses,
  MINUTE_MS,
  snoozeDoses,
} from '@/entities/medicine'
import { parseDoseGroup } from '@/features/sync-reminders'
import type { NotificationResponse } from '@/shared/device'
import type { Services } from '@/shared/services'

/** Stores the user's response on the phone. It needs neither the network nor a React tree. */
export async function applyNotificationResponse(
  services: Services,
  { notificationId, action }: NotificationResponse,
): Promise<void> {
  const { api, queryClient, stores } = services
  if (action === 'open') {
    await stores.reminderStatus.setState({ openedNotificationId: notificationId })
    return
  }
  const group = parseDoseGroup(notificationId)
  if (group === null) {
    throw new Error(`Expected a dose notification for action=${action}, got notificationId=${notificationId}`)
  }
  if (action === 'snooze') {
    await snoozeDoses(services, group)
    return
  }
  const medicines = queryClient.getQueryData(getMedicinesQueryOptions(api).queryKey)
  // An app update can discard the query cache while its reminders stay scheduled.
  if (medicines === undefined) {
    await stores.reminderStatus.setState(({ deferredResponses }) => ({
      deferredResponses: [...deferredResponses, { notificationId, action }],
    }))
    return
  }
  const unloggedDoses = listDoses({
    medicines: medicines.filter(({ memberId }) => memberId === group.memberId),
    outboxEntries: stores.doseOutbox.getState().entries,
    range: { startMs: group.dueAtMs, endMs: group.dueAtMs + MINUTE_MS },
    nowMs: services.device.clock.getNow().getTime(),
  }).filter(dose => !isDoseLogged(dose))
  await logDoses(services, unloggedDoses, action === 'take' ? 'taken' : 'skipped')
}

export async function applyDeferredResponses(services: Services): Promise<void> {
  const { deferredResponses } = services.stores.reminderStatus.getState()
  services.stores.reminderStatus.setState({ deferredResponses: [] })
  await Promise.all(deferredResponses.map(response => applyNotificationResponse(services, response)))
}
