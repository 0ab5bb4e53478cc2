import { useStore } from 'zustand'

import { ApiError, readBody, type Schemas } from '@/shared/api'
import { createPersistedStore, type PersistedStore, type Services, useServices } from '@/shared/services'

import { type Dose, getDoseKey } from './doses'
import { DAY_MS } from './expansion'
import { getMedicineTitle } from './medicine'
import { storeMedicine } from './queries'

/** Statuses with which the server declines the log itself. Any other failure is retried. */
const REFUSAL_STATUSES = [400, 404, 409, 422]

/** This phone's latest action on one dose. */
export interface OutboxEntry {
  doseKey: string
  memberId: string
  medicineId: string
  medicineTitle: string
  log: Schemas['DoseLogInput']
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
  return createPersistedStore<OutboxState>({ name: 'doseOutbox', version: 1, initialState: { entries: [] } })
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

/** Adds an action on `doses` to the outbox, and resolves once it is in storage. */
export async function logDoses(services: Services, doses: Dose[], status: OutboxEntry['log']['status']): Promise<void> {
  const nowMs = services.device.clock.getNow().getTime()
  const newEntries = doses.map((dose): OutboxEntry => {
    // The latest action wins, so a correction must postdate the previous action even if a clock is wrong.
    const at = new Date(Math.max(nowMs, (dose.actionAtMs ?? 0) + 1)).toISOString()
    return {
      doseKey: getDoseKey(dose),
      memberId: dose.medicine.memberId,
      medicineId: dose.medicine.id,
      medicineTitle: getMedicineTitle(dose.medicine),
      log: { scheduleId: dose.scheduleId, dueAt: new Date(dose.dueAtMs).toISOString(), status, at },
      state: 'unsent',
    }
  })
  const isObsolete = ({ doseKey, state, log }: OutboxEntry) =>
    newEntries.some(entry => entry.doseKey === doseKey) || (state === 'sent' && Date.parse(log.at) < nowMs - DAY_MS)

  await services.stores.doseOutbox.setState(({ entries }) => ({
    entries: [...entries.filter(entry => !isObsolete(entry)), ...newEntries],
  }))
}

/** Sends the unsent entries in order. Returns false if the server was unavailable and some remain. */
export async function flushOutbox({ api, auth, queryClient, stores }: Services): Promise<boolean> {
  const outbox = stores.doseOutbox
  const findUnsentEntry = () =>
    auth.store.getState().status === 'signedIn' && outbox.getState().entries.find(({ state }) => state === 'unsent')

  // Matching by identity leaves a newer action on the same dose unsent.
  function updateEntry(target: OutboxEntry, changes: Partial<OutboxEntry>) {
    return outbox.setState(({ entries }) => ({
      entries: entries.map(entry => (entry === target ? { ...entry, ...changes } : entry)),
    }))
  }

  for (let entry = findUnsentEntry(); entry; entry = findUnsentEntry()) {
    try {
      const medicine = await readBody(api.PUT('/dose-logs', { body: entry.log }))
      // A sign-out or a deletion during the request removes the entry, and its medicine must not return.
      if (outbox.getState().entries.includes(entry)) {
        storeMedicine(queryClient, medicine)
      }
      await updateEntry(entry, { state: 'sent' })
    } catch (error) {
      if (!(error instanceof ApiError && error.refusal && REFUSAL_STATUSES.includes(error.status ?? 0))) {
        return false
      }
      await updateEntry(entry, { state: 'refused', refusal: error.refusal })
    }
  }
  return true
}
