import { type ApiClient, ApiError, readBody } from '@/shared/api'
import type { Services } from '@/shared/services'

import type { Medicine } from './medicine'
import type { OutboxEntry } from './outbox'
import { storeMedicine } from './queries'

/** Statuses with which the server declines the log itself. Any other failure is retried. */
const REFUSAL_STATUSES = [400, 404, 409, 422]

function sendLog(api: ApiClient, body: OutboxEntry['log']): Promise<Medicine> {
  return readBody('medicineId' in body ? api.PUT('/unscheduled-dose-logs', { body }) : api.PUT('/dose-logs', { body }))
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
      const medicine = await sendLog(api, entry.log)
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
