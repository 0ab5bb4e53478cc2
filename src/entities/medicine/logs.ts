import type { Schemas } from '@/shared/api'

import type { Medicine } from './medicine'
import type { OutboxEntry } from './outbox'

type ServerLog = Schemas['DoseLogResponse']
export type DoseLog = Omit<ServerLog, 'medicineId' | 'subtractedStock'> & { isUnsent?: boolean }

export function findServerLog(medicine: Medicine, dueAt: string): ServerLog | undefined {
  return medicine.recentLogs.find(log => Date.parse(log.dueAt) === Date.parse(dueAt))
}

function isNewerThanServerLog(medicine: Medicine, { log }: OutboxEntry): boolean {
  const serverActionAt = findServerLog(medicine, log.dueAt)?.at
  return !serverActionAt || Date.parse(log.at) > Date.parse(serverActionAt)
}

function buildLocalLog(medicine: Medicine, { log, state }: OutboxEntry): DoseLog | undefined {
  const isUnsent = state === 'unsent'
  if ('medicineId' in log) {
    return { ...log, scheduleId: null, unit: medicine.unit, foodTiming: 'any', isUnsent }
  }
  const schedule = medicine.schedules.find(({ id }) => id === log.scheduleId)
  return schedule && { ...log, dose: schedule.dose, unit: schedule.unit, foodTiming: schedule.foodTiming, isUnsent }
}

/** Returns this phone's actions on `medicine` that its `recentLogs` do not include yet. */
export function listLocalLogs(medicine: Medicine, outboxEntries: OutboxEntry[]): DoseLog[] {
  return outboxEntries
    .filter(entry => entry.medicineId === medicine.id && entry.state !== 'refused')
    .filter(entry => isNewerThanServerLog(medicine, entry))
    .flatMap(entry => buildLocalLog(medicine, entry) ?? [])
}
