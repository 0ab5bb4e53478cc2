import { getIstDate } from '@/shared/lib'

import { listDueTimes } from './expansion'
import { type DoseLog, listLocalLogs } from './logs'
import type { DoseUnit, FoodTiming, Medicine, Schedule } from './medicine'
import type { OutboxEntry } from './outbox'
import { getDayRange, MINUTE_MS, type TimeRange } from './time'

const MISS_DELAY_MS = 120 * MINUTE_MS
export const CORRECTION_WINDOW_DAYS = 7

export type DoseStatus = 'upcoming' | 'due' | 'missed' | 'taken' | 'skipped'

export interface Dose {
  medicine: Medicine
  /** Null for a dose taken when needed, whose `dueAtMs` is the time it was taken. */
  scheduleId: string | null
  dueAtMs: number
  quantity: number
  unit: DoseUnit
  foodTiming: FoodTiming
  status: DoseStatus
  /** The time of the latest Taken, Skip or Undo. */
  actionAtMs: number | null
  isUnsent: boolean
}

export function getDoseKey(dose: Pick<Dose, 'medicine' | 'dueAtMs'>): string {
  return `${dose.medicine.id}/${dose.dueAtMs}`
}

/** A miss is automatic, so it does not count as logged. */
export function isDoseLogged({ status }: Dose): boolean {
  return status === 'taken' || status === 'skipped'
}

export function isDoseScheduled({ scheduleId }: Dose): boolean {
  return scheduleId !== null
}

/** Returns today's range, which starts earlier while last night's doses can still be due. */
export function getCurrentDoseRange(now: Date): TimeRange {
  const today = getDayRange(getIstDate(now))
  return { ...today, startMs: Math.min(today.startMs, now.getTime() - MISS_DELAY_MS) }
}

export function countDoses(doses: Dose[], status: DoseStatus): number {
  return doses.filter(dose => dose.status === status).length
}

function getUnloggedStatus(dueAtMs: number, nowMs: number): DoseStatus {
  if (nowMs < dueAtMs) return 'upcoming'
  return nowMs < dueAtMs + MISS_DELAY_MS ? 'due' : 'missed'
}

function buildScheduledDose(medicine: Medicine, schedule: Schedule, dueAtMs: number, nowMs: number): Dose {
  const { id: scheduleId, dose: quantity, unit, foodTiming } = schedule
  const status = getUnloggedStatus(dueAtMs, nowMs)
  return { medicine, scheduleId, dueAtMs, quantity, unit, foodTiming, status, actionAtMs: null, isUnsent: false }
}

export function buildLoggedDose(medicine: Medicine, log: DoseLog, nowMs: number): Dose {
  const dueAtMs = Date.parse(log.dueAt)
  return {
    medicine,
    scheduleId: log.scheduleId,
    dueAtMs,
    quantity: log.dose,
    unit: log.unit,
    foodTiming: log.foodTiming,
    status: log.status === 'taken' || log.status === 'skipped' ? log.status : getUnloggedStatus(dueAtMs, nowMs),
    actionAtMs: log.at === null ? null : Date.parse(log.at),
    isUnsent: log.isUnsent ?? false,
  }
}

interface DoseSources {
  medicines: Medicine[]
  outboxEntries: OutboxEntry[]
  range: TimeRange
  nowMs: number
}

function listMedicineDoses(medicine: Medicine, { outboxEntries, range, nowMs }: DoseSources): Dose[] {
  const scheduledDoses = new Map<number, Dose>()
  for (const schedule of medicine.schedules) {
    for (const dueAtMs of listDueTimes(schedule, range)) {
      scheduledDoses.set(dueAtMs, buildScheduledDose(medicine, schedule, dueAtMs, nowMs))
    }
  }

  const dosesByDueTime = new Map(scheduledDoses)
  for (const log of [...medicine.recentLogs, ...listLocalLogs(medicine, outboxEntries)]) {
    const dose = buildLoggedDose(medicine, log, nowMs)
    const scheduledDose = scheduledDoses.get(dose.dueAtMs)
    if (log.status !== 'undone') {
      dosesByDueTime.set(dose.dueAtMs, dose)
    } else if (scheduledDose !== undefined) {
      // An edit may have changed the quantity since the undone action.
      dosesByDueTime.set(dose.dueAtMs, { ...scheduledDose, actionAtMs: dose.actionAtMs, isUnsent: dose.isUnsent })
    } else {
      dosesByDueTime.delete(dose.dueAtMs)
    }
  }
  return [...dosesByDueTime.values()].filter(({ dueAtMs }) => dueAtMs >= range.startMs && dueAtMs < range.endMs)
}

/** Merges schedules, the server's logs and this phone's outbox into the doses of `range`, soonest first. */
export function listDoses(sources: DoseSources): Dose[] {
  return sources.medicines
    .flatMap(medicine => listMedicineDoses(medicine, sources))
    .sort((first, second) => first.dueAtMs - second.dueAtMs)
}
