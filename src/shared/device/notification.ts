export const DOSE_ACTIONS = ['take', 'snooze', 'skip'] as const
export type DoseAction = (typeof DOSE_ACTIONS)[number]

export interface LocalNotification {
  /** Scheduling an id again replaces its pending notification. */
  id: string
  fireAtMs: number
  title: string
  body: string
  hasDoseActions: boolean
}

export interface NotificationOptions {
  channelName: string
  actionLabels: Record<DoseAction, string>
  /** Must be false without the exactAlarms permission, or Android schedules nothing. */
  isExact: boolean
}

/** A permission is null on a platform that does not have it. */
export interface NotificationPermissions {
  notifications: boolean
  exactAlarms: boolean | null
  unrestrictedBattery: boolean | null
}

export interface NotificationResponse {
  notificationId: string
  action: DoseAction | 'open'
}

export interface Notifications {
  /** How many reminders may be pending. It leaves a margin under the operating system's cap. */
  maxReminderCount: number
  getPermissions(): Promise<NotificationPermissions>
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>
  openSettings(permission: keyof NotificationPermissions): Promise<void>
  schedule(notifications: LocalNotification[], options: NotificationOptions): Promise<void>
  listPendingIds(): Promise<string[]>
  listDisplayedIds(): Promise<string[]>
  cancelPending(ids: string[]): Promise<void>
  cancelDisplayed(ids: string[]): Promise<void>
  /** `handler` also runs while the app is closed, with no React tree mounted. */
  onResponse(handler: (response: NotificationResponse) => Promise<void>): void
}

export interface NotificationDevice {
  notifications: Notifications
}
