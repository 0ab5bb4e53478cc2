import { type Booking, getBookingsQueryOptions, getFastingStart, isAwaitingCollection } from '@/entities/booking'
import {
  CORRECTION_WINDOW_DAYS,
  DAY_MS,
  findNextDueTime,
  getMedicinesQueryOptions,
  isDoseLogged,
  listDoses,
  type Medicine,
} from '@/entities/medicine'
import { getMembersQueryOptions } from '@/entities/member'
import { type ApiClient, flattenPages } from '@/shared/api'
import type { LocalNotification } from '@/shared/device'
import type { Services } from '@/shared/services'

import { buildNotification, getNotificationOptions } from './notificationContent'
import { parseBookingId, TEST_NOTIFICATION_ID } from './notificationIds'
import { type FastingPeriod, type PlanInput, PLANNING_DAYS, planReminders } from './planReminders'

export function getUpcomingBookingsQueryOptions(api: ApiClient) {
  return getBookingsQueryOptions(api, { scope: 'upcoming' })
}

function listFastingPeriods(bookings: Booking[]): FastingPeriod[] {
  return bookings
    .filter(booking => isAwaitingCollection(booking) && booking.fastingHours > 0)
    .map(booking => ({
      bookingId: booking.id,
      patientName: booking.patientName,
      startMs: getFastingStart(booking).getTime(),
      slotStart: booking.slotStart,
    }))
}

function getPlanInput({ device, stores }: Services, medicines: Medicine[], bookings: Booking[]): PlanInput {
  const nowMs = device.clock.getNow().getTime()
  const { mutedMemberIds } = stores.reminderOptions.getState()
  const range = { startMs: nowMs - CORRECTION_WINDOW_DAYS * DAY_MS, endMs: nowMs + PLANNING_DAYS * DAY_MS }
  const doses = listDoses({ medicines, outboxEntries: stores.doseOutbox.getState().entries, range, nowMs })
  const unmutedSchedules = medicines.flatMap(({ memberId, schedules }) =>
    mutedMemberIds.includes(memberId) ? [] : schedules,
  )
  return {
    unloggedDoses: doses.filter(dose => !isDoseLogged(dose)),
    laterDueAtMs: findNextDueTime(unmutedSchedules, range.endMs),
    snoozes: stores.doseSnoozes.getState().snoozes,
    fastingPeriods: listFastingPeriods(bookings),
    mutedMemberIds,
    maxReminderCount: device.notifications.maxReminderCount,
    nowMs,
  }
}

export async function cancelAllReminders({ device: { notifications } }: Services): Promise<void> {
  await notifications.cancelPending(await notifications.listPendingIds())
  await notifications.cancelDisplayed(await notifications.listDisplayedIds())
}

/** Returns a function that makes the phone's notifications match the cached data. Calls must not overlap. */
export function createReminderSync(services: Services): () => Promise<void> {
  const { api, queryClient, stores } = services
  const { notifications } = services.device
  // Starts empty, so each launch sets every alarm again: Android drops them on a force stop but still lists their ids.
  let scheduledFingerprints = new Set<string>()

  async function scheduleChangedNotifications(expected: LocalNotification[], pendingIds: Set<string>) {
    const options = await getNotificationOptions(notifications)
    const getFingerprint = (notification: LocalNotification) => JSON.stringify([notification, options])
    const changed = expected.filter(
      notification => !pendingIds.has(notification.id) || !scheduledFingerprints.has(getFingerprint(notification)),
    )
    await notifications.schedule(changed, options)
    scheduledFingerprints = new Set(expected.map(getFingerprint))
  }

  return async function syncReminders() {
    // Listed before the clock is read, so that a reminder that fires during this pass is not taken for obsolete.
    const pendingIds = await notifications.listPendingIds()
    const displayedIds = await notifications.listDisplayedIds()
    const medicines = queryClient.getQueryData(getMedicinesQueryOptions(api).queryKey)
    const bookingPages = queryClient.getQueryData(getUpcomingBookingsQueryOptions(api).queryKey)
    const members = queryClient.getQueryData(getMembersQueryOptions(api).queryKey) ?? []
    // Data that has not loaded cancels nothing.
    if (medicines === undefined) {
      return
    }
    const isUnmanaged = (id: string) =>
      id === TEST_NOTIFICATION_ID || (bookingPages === undefined && parseBookingId(id) !== null)

    const input = getPlanInput(services, medicines, bookingPages ? flattenPages(bookingPages) : [])
    const maxReminderCount = input.maxReminderCount - pendingIds.filter(isUnmanaged).length
    const { upcoming, overdueIds } = planReminders({ ...input, maxReminderCount })

    const upcomingIds = new Set(upcoming.map(({ id }) => id))
    const isRetained = (id: string) => isUnmanaged(id) || overdueIds.includes(id)
    await notifications.cancelDisplayed(displayedIds.filter(id => !isRetained(id)))
    await notifications.cancelPending(pendingIds.filter(id => !upcomingIds.has(id) && !isRetained(id)))
    const { showsNames } = stores.reminderOptions.getState()
    const expected = upcoming.map(reminder => buildNotification(reminder, { members, showsNames }))
    await scheduleChangedNotifications(expected, new Set(pendingIds))
    const coveredUntilMs = upcoming.filter(({ kind }) => kind === 'dose').at(-1)?.fireAtMs ?? null
    stores.reminderStatus.setState({ coveredUntilMs })
  }
}
