import { flushOutbox, MEDICINES_QUERY_KEY } from '@/entities/medicine'
import type { Services } from '@/shared/services'

import { createSerialTask } from './createSerialTask'
import { subscribeToQuery } from './subscribeToQuery'

const FLUSH_RETRY_DELAY_MS = 15_000

/** Sends the outbox whenever it changes, and returns a function that requests a flush. */
export function startOutboxFlushing(services: Services): () => Promise<void> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  const requestFlush = createSerialTask(async () => {
    await services.hydration
    clearTimeout(retryTimer)
    if (!(await flushOutbox(services))) {
      retryTimer = setTimeout(requestFlush, FLUSH_RETRY_DELAY_MS)
    }
  })

  services.stores.doseOutbox.subscribe(requestFlush)
  // Medicines are fetched on open, on reconnection and after sign-in, and a response shows that the server is up.
  subscribeToQuery(services, MEDICINES_QUERY_KEY, requestFlush)
  return requestFlush
}
