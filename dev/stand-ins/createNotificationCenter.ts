import type { StoreApi } from 'zustand'

import type { LocalNotification, NotificationOptions, NotificationResponse, Notifications } from '@/shared/device'

export type StoredNotification = LocalNotification & NotificationOptions

export interface NotificationCenterState {
  pending: StoredNotification[]
  displayed: StoredNotification[]
}

type Scheduler = Omit<Notifications, 'maxReminderCount' | 'getPermissions' | 'requestPermission' | 'openSettings'>

function listIds(notifications: LocalNotification[]): string[] {
  return notifications.map(({ id }) => id)
}

function omitIds(notifications: StoredNotification[], ids: string[]): StoredNotification[] {
  return notifications.filter(({ id }) => !ids.includes(id))
}

/** The operating system's side of notifications, for the preview and for tests. */
export function createNotificationCenter(store: StoreApi<NotificationCenterState>) {
  let responseHandler: (response: NotificationResponse) => Promise<void>

  const scheduler: Scheduler = {
    async schedule(notifications, options) {
      const added = notifications.map(notification => ({ ...notification, ...options }))
      store.setState(({ pending }) => ({
        pending: [...omitIds(pending, listIds(added)), ...added].sort((a, b) => a.fireAtMs - b.fireAtMs),
      }))
    },
    listPendingIds: async () => listIds(store.getState().pending),
    listDisplayedIds: async () => listIds(store.getState().displayed),
    cancelPending: async ids => store.setState(({ pending }) => ({ pending: omitIds(pending, ids) })),
    cancelDisplayed: async ids => store.setState(({ displayed }) => ({ displayed: omitIds(displayed, ids) })),
    onResponse(handler) {
      responseHandler = handler
    },
  }

  /** Moves the notifications that are due at `now` from pending to displayed, and returns them. */
  function fireDueNotifications(now: Date): StoredNotification[] {
    const { pending, displayed } = store.getState()
    const due = pending.filter(({ fireAtMs }) => fireAtMs <= now.getTime())
    if (due.length > 0) {
      const dueIds = listIds(due)
      store.setState({ pending: omitIds(pending, dueIds), displayed: [...omitIds(displayed, dueIds), ...due] })
    }
    return due
  }

  async function sendResponse(response: NotificationResponse): Promise<void> {
    await scheduler.cancelDisplayed([response.notificationId])
    await responseHandler(response)
  }

  return { store, scheduler, fireDueNotifications, sendResponse }
}
