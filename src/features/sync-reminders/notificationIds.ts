import type { DoseGroup } from '@/entities/medicine'

// An id names its subject, so a response needs no other payload and scheduling again replaces the notification.

export const RENEWAL_NOTIFICATION_ID = 'renewal'
export const TEST_NOTIFICATION_ID = 'test'

export function getDoseNotificationId(kind: 'dose' | 'snooze', { memberId, dueAtMs }: DoseGroup): string {
  return `${kind}/${memberId}/${dueAtMs}`
}

export function parseDoseGroup(notificationId: string): DoseGroup | null {
  const [, memberId, dueAtMs] = /^(?:dose|snooze)\/(.+)\/(\d+)$/.exec(notificationId) ?? []
  return memberId === undefined ? null : { memberId, dueAtMs: Number(dueAtMs) }
}

export function getFastingNotificationId(bookingId: string): string {
  return `fasting/${bookingId}`
}

export function parseBookingId(notificationId: string): string | null {
  return /^fasting\/(.+)$/.exec(notificationId)?.[1] ?? null
}
