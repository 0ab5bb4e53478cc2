import type { Schemas } from '@/shared/api'

import { listDueTimes, MINUTE_MS, type TimeRange } from './expansion'
import type { DoseUnit, FoodTiming, Medicine, Schedule } from './medicine'
import type { OutboxEntry } from './outbox'

export const MISS_DELAY_MS = 120 * MINUTE_MS
export const CORRECTION_WINDOW_DAYS = 7

export type DoseStatus = 'upcoming' | 'due' | 'missed' | 'taken' | 'skipped'

export interface Dose {
  medicine: Medicine
  scheduleId: string
  dueAtMs: number
  quantity: number
  unit: DoseUnit
  foodTiming: FoodTiming
  status: DoseStatus
  /** The time of the latest Taken, Skip or Undo. */
  actionAtMs: number | null
  isUnsent: boolean
}

export function getDoseKey(dose: Dose): string {
  return `${dose.medicine.id}/${dose.dueAtMs}`
}

/** A miss is automatic, so it does not count as logged. */
export function isDoseLogged({ status }: Dose): boolean {
  return status === 'taken' || status === 'skipped'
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

export function buildLoggedDose(medicine: Medicine, log: Schemas['DoseLogResponse'], nowMs: number): Dose {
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
    isUnsent: false,
  }
}

interface DoseSources {
  medicines: Medicine[]
  outboxEntries: OutboxEntry[]
  range: TimeRange
  nowMs: number
}

function listMedicineDoses(medicine: Medicine, { outboxEntries, range, nowMs }: DoseSources): Dose[] {
  const dosesByDueTime = new Map<number, Dose>()
  for (const schedule of medicine.schedules) {
    for (const dueAtMs of listDueTimes(schedule, range)) {
      dosesByDueTime.set(dueAtMs, buildScheduledDose(medicine, schedule, dueAtMs, nowMs))
    }
  }

  const scheduledDoses = new Map(dosesByDueTime)

  function applyAction(dose: Dose, isUndo: boolean) {
    const scheduledDose = scheduledDoses.get(dose.dueAtMs)
    if (!isUndo) {
      dosesByDueTime.set(dose.dueAtMs, dose)
    } else if (scheduledDose !== undefined) {
      // An edit may have changed the quantity since the undone action.
      dosesByDueTime.set(dose.dueAtMs, { ...scheduledDose, actionAtMs: dose.actionAtMs, isUnsent: dose.isUnsent })
    } else {
      dosesByDueTime.delete(dose.dueAtMs)
    }
  }

  for (const log of medicine.recentLogs) {
    applyAction(buildLoggedDose(medicine, log, nowMs), log.status === 'undone')
  }
  for (const { log, state } of outboxEntries.filter(entry => entry.medicineId === medicine.id)) {
    const schedule = medicine.schedules.find(({ id }) => id === log.scheduleId)
    const dueAtMs = Date.parse(log.dueAt)
    const actionAtMs = Date.parse(log.at)
    if (schedule && state !== 'refused' && actionAtMs > (dosesByDueTime.get(dueAtMs)?.actionAtMs ?? 0)) {
      const dose = buildScheduledDose(medicine, schedule, dueAtMs, nowMs)
      const status = log.status === 'undone' ? dose.status : log.status
      applyAction({ ...dose, status, actionAtMs, isUnsent: state === 'unsent' }, log.status === 'undone')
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
