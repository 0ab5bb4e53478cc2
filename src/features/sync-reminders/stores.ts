import { useStore } from 'zustand'

import type { NotificationResponse } from '@/shared/device'
import { createPersistedStore, type PersistedStore, useServices } from '@/shared/services'

interface ReminderOptions {
  mutedMemberIds: string[]
  showsNames: boolean
  hasSeenPermissionSheet: boolean
}

interface ReminderStatus {
  /** The time of the last dose reminder that is set. */
  coveredUntilMs: number | null
  hasSyncFailed: boolean
  /** A notification that the user opened, until the navigator has shown its screen. */
  openedNotificationId: string | null
  /** Taken and Skip responses that arrived while no medicines were cached. */
  deferredResponses: NotificationResponse[]
}

declare module '@/shared/services' {
  interface Stores {
    reminderOptions: PersistedStore<ReminderOptions>
    reminderStatus: PersistedStore<ReminderStatus>
  }
}

export function createReminderStores() {
  return {
    reminderOptions: createPersistedStore<ReminderOptions>({
      name: 'reminderOptions',
      version: 1,
      initialState: { mutedMemberIds: [], showsNames: false, hasSeenPermissionSheet: false },
    }),
    reminderStatus: createPersistedStore<ReminderStatus>({
      name: 'reminderStatus',
      version: 1,
      initialState: { coveredUntilMs: null, hasSyncFailed: false, openedNotificationId: null, deferredResponses: [] },
    }),
  }
}

export function useReminderOptions(): ReminderOptions {
  return useStore(useServices().stores.reminderOptions)
}

export function useReminderStatus<Key extends keyof ReminderStatus>(key: Key): ReminderStatus[Key] {
  return useStore(useServices().stores.reminderStatus, status => status[key])
}
