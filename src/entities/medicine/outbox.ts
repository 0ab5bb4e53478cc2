import { useStore } from 'zustand'

import type { Schemas } from '@/shared/api'
import { createPersistedStore, type PersistedStore, type Services, useServices } from '@/shared/services'

import { type Dose, getDoseKey } from './doses'
import { getMedicineTitle } from './medicine'
import { DAY_MS } from './time'

export type LogStatus = Schemas['DoseLogInput']['status']
type LoggableDose = Pick<Dose, 'medicine' | 'scheduleId' | 'dueAtMs' | 'quantity' | 'actionAtMs'>

/** This phone's latest action on one dose. */
export interface OutboxEntry {
  doseKey: string
  memberId: string
  medicineId: string
  medicineTitle: string
  log: Schemas['DoseLogInput'] | Schemas['UnscheduledDoseLogInput']
  /** A sent entry is kept for a day, because the stored query cache can lag behind the server's response. */
  state: 'unsent' | 'sent' | 'refused'
  refusal?: Schemas['ErrorResponse']
}

interface OutboxState {
  entries: OutboxEntry[]
}

declare module '@/shared/services' {
  interface Stores {
    doseOutbox: PersistedStore<OutboxState>
  }
}

export function createDoseOutboxStore() {
  return createPersistedStore<OutboxState>({
    name: 'doseOutbox',
    version: 2,
    // Version 1 held scheduled logs only, which are still valid.
    migrate: (storedState: OutboxState) => storedState,
    initialState: { entries: [] },
  })
}

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useServices().stores.doseOutbox, state => state.entries)
}

export function removeOutboxEntries({ stores }: Services, shouldRemove: (entry: OutboxEntry) => boolean): void {
  const { entries } = stores.doseOutbox.getState()
  if (entries.some(shouldRemove)) {
    stores.doseOutbox.setState({ entries: entries.filter(entry => !shouldRemove(entry)) })
  }
}

function buildLog(dose: LoggableDose, status: LogStatus, nowMs: number): OutboxEntry['log'] {
  const { medicine, scheduleId, quantity } = dose
  const dueAt = new Date(dose.dueAtMs).toISOString()
  // The latest action wins, so a correction must postdate the previous action even if a clock is wrong.
  const at = new Date(Math.max(nowMs, (dose.actionAtMs ?? 0) + 1)).toISOString()
  if (scheduleId === null) {
    return { medicineId: medicine.id, dose: quantity, status: status === 'taken' ? 'taken' : 'undone', dueAt, at }
  }
  return { scheduleId, status, dueAt, at }
}

/** Adds an action on `doses` to the outbox, and resolves once it is in storage. */
export async function logDoses(services: Services, doses: LoggableDose[], status: LogStatus): Promise<void> {
  const nowMs = services.device.clock.getNow().getTime()
  const newEntries = doses.map((dose): OutboxEntry => ({
    doseKey: getDoseKey(dose),
    memberId: dose.medicine.memberId,
    medicineId: dose.medicine.id,
    medicineTitle: getMedicineTitle(dose.medicine),
    log: buildLog(dose, status, nowMs),
    state: 'unsent',
  }))
  const isObsolete = ({ doseKey, state, log }: OutboxEntry) =>
    newEntries.some(entry => entry.doseKey === doseKey) || (state === 'sent' && Date.parse(log.at) < nowMs - DAY_MS)

  await services.stores.doseOutbox.setState(({ entries }) => ({
    entries: [...entries.filter(entry => !isObsolete(entry)), ...newEntries],
  }))
}
