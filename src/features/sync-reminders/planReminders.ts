import type { Dose, DoseGroup, Snooze } from '@/entities/medicine'

import { getDoseNotificationId, getFastingNotificationId, RENEWAL_ID } from './notificationIds'

export const PLANNING_DAYS = 14
const RENEWAL_LEAD_MS = 24 * 60 * 60_000
const RENEWAL_DELAY_MS = 60_000

export interface Fast {
  bookingId: string
  patientName: string
  startMs: number
  slotStart: string
}

type DoseReminderSubject = { kind: 'dose'; doses: Dose[] } & DoseGroup
export type Reminder = { id: string; fireAtMs: number } & (
  DoseReminderSubject | { kind: 'fasting'; fast: Fast } | { kind: 'renewal' }
)

export interface PlanInput {
  /** The doses that are not logged, from the past days to PLANNING_DAYS ahead. */
  unloggedDoses: Dose[]
  /** The first due time after PLANNING_DAYS, of a member who is not muted. */
  laterDueAtMs: number | null
  snoozes: Snooze[]
  fasts: Fast[]
  mutedMemberIds: string[]
  maxReminderCount: number
  nowMs: number
}

export interface ReminderPlan {
  /** The soonest `maxReminderCount` reminders, then a renewal if any later one is left out. */
  upcoming: Reminder[]
  /** Past reminders that still apply. Each may be displayed, or pending on an inexact alarm that is late. */
  overdueIds: string[]
}

function listDoseReminders({ unloggedDoses, snoozes, mutedMemberIds }: PlanInput): Reminder[] {
  const subjectsById = new Map<string, DoseReminderSubject>()
  for (const dose of unloggedDoses) {
    const group = { memberId: dose.medicine.memberId, dueAtMs: dose.dueAtMs }
    const id = getDoseNotificationId('dose', group)
    const subject = subjectsById.get(id) ?? { kind: 'dose', doses: [], ...group }
    subject.doses.push(dose)
    subjectsById.set(id, subject)
  }
  const snoozeTimesById = new Map(snoozes.map(snooze => [getDoseNotificationId('dose', snooze), snooze.untilMs]))

  return [...subjectsById].flatMap(([id, subject]) => {
    const snoozedUntilMs = snoozeTimesById.get(id)
    // A snooze is an explicit request, so it rings for a muted member too.
    if (snoozedUntilMs !== undefined) {
      return { ...subject, id: getDoseNotificationId('snooze', subject), fireAtMs: snoozedUntilMs }
    }
    return mutedMemberIds.includes(subject.memberId) ? [] : { ...subject, id, fireAtMs: subject.dueAtMs }
  })
}

function buildFastingReminder(fast: Fast): Reminder {
  return { kind: 'fasting', id: getFastingNotificationId(fast.bookingId), fireAtMs: fast.startMs, fast }
}

export function planReminders(input: PlanInput): ReminderPlan {
  const { fasts, laterDueAtMs, maxReminderCount, nowMs } = input
  const reminders = [...listDoseReminders(input), ...fasts.map(buildFastingReminder)]
  const futureReminders = reminders
    .filter(reminder => reminder.fireAtMs > nowMs)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)

  const upcoming = futureReminders.slice(0, maxReminderCount)
  const firstOmittedMs = futureReminders[maxReminderCount]?.fireAtMs ?? laterDueAtMs
  if (firstOmittedMs !== null) {
    const lastCoveredMs = Math.min(upcoming.at(-1)?.fireAtMs ?? nowMs, firstOmittedMs)
    const fireAtMs = Math.max(lastCoveredMs + RENEWAL_DELAY_MS, firstOmittedMs - RENEWAL_LEAD_MS)
    upcoming.push({ kind: 'renewal', id: RENEWAL_ID, fireAtMs })
  }
  return { upcoming, overdueIds: reminders.filter(reminder => reminder.fireAtMs <= nowMs).map(({ id }) => id) }
}
