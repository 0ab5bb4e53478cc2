import type { Dose, DoseGroup, Snooze } from '@/entities/medicine'

import { getDoseNotificationId, getFastingNotificationId, RENEWAL_NOTIFICATION_ID } from './notificationIds'

export const PLANNING_DAYS = 14
const RENEWAL_LEAD_MS = 24 * 60 * 60_000
const RENEWAL_DELAY_MS = 60_000

export interface FastingPeriod {
  bookingId: string
  patientName: string
  startMs: number
  slotStart: string
}

interface Alarm {
  id: string
  fireAtMs: number
}

type DoseReminder = Alarm & DoseGroup & { kind: 'dose'; doses: Dose[] }
export type Reminder =
  DoseReminder | (Alarm & { kind: 'fasting'; period: FastingPeriod }) | (Alarm & { kind: 'renewal' })

export interface PlanInput {
  /** The doses that are not logged, from the past days to PLANNING_DAYS ahead. */
  unloggedDoses: Dose[]
  /** The first due time after PLANNING_DAYS, of a member who is not muted. */
  laterDueAtMs: number | null
  snoozes: Snooze[]
  fastingPeriods: FastingPeriod[]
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

function groupByMemberAndMinute(doses: Dose[]): DoseReminder[] {
  const remindersById = new Map<string, DoseReminder>()
  for (const dose of doses) {
    const { dueAtMs } = dose
    const { memberId } = dose.medicine
    const id = getDoseNotificationId('dose', { memberId, dueAtMs })
    const reminder = remindersById.get(id) ?? { kind: 'dose', id, fireAtMs: dueAtMs, memberId, dueAtMs, doses: [] }
    reminder.doses.push(dose)
    remindersById.set(id, reminder)
  }
  return [...remindersById.values()]
}

function listDoseReminders({ unloggedDoses, snoozes, mutedMemberIds }: PlanInput): DoseReminder[] {
  const snoozesById = new Map(snoozes.map(snooze => [getDoseNotificationId('dose', snooze), snooze]))
  return groupByMemberAndMinute(unloggedDoses).flatMap(reminder => {
    const snooze = snoozesById.get(reminder.id)
    // A snooze is an explicit request, so it rings for a muted member too.
    if (snooze !== undefined) {
      return { ...reminder, id: getDoseNotificationId('snooze', snooze), fireAtMs: snooze.untilMs }
    }
    return mutedMemberIds.includes(reminder.memberId) ? [] : reminder
  })
}

function buildFastingReminder(period: FastingPeriod): Reminder {
  return { kind: 'fasting', id: getFastingNotificationId(period.bookingId), fireAtMs: period.startMs, period }
}

export function planReminders(input: PlanInput): ReminderPlan {
  const { fastingPeriods, laterDueAtMs, maxReminderCount, nowMs } = input
  const reminders = [...listDoseReminders(input), ...fastingPeriods.map(buildFastingReminder)]
  const futureReminders = reminders
    .filter(reminder => reminder.fireAtMs > nowMs)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)

  const upcoming = futureReminders.slice(0, maxReminderCount)
  const firstOmittedMs = futureReminders[maxReminderCount]?.fireAtMs ?? laterDueAtMs
  if (firstOmittedMs !== null) {
    const lastCoveredMs = Math.min(upcoming.at(-1)?.fireAtMs ?? nowMs, firstOmittedMs)
    const fireAtMs = Math.max(lastCoveredMs + RENEWAL_DELAY_MS, firstOmittedMs - RENEWAL_LEAD_MS)
    upcoming.push({ kind: 'renewal', id: RENEWAL_NOTIFICATION_ID, fireAtMs })
  }
  return { upcoming, overdueIds: reminders.filter(reminder => reminder.fireAtMs <= nowMs).map(({ id }) => id) }
}
