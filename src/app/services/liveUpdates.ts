import { focusManager, onlineManager } from '@tanstack/react-query'

import type { Schemas } from '@/shared/api'
import type { PushMessage } from '@/shared/device'
import type { Services } from '@/shared/services'

// A topic is the first element of the query keys that it invalidates. The Record makes a missing one a type error.
const TOPICS: Record<Schemas['PushTopic'], true> = {
  account: true,
  members: true,
  bookings: true,
  appointments: true,
  medicines: true,
  refills: true,
  community: true,
}

/** Keeps the push gateway registered while the app is signed in, online and open, and refetches what it announces. */
export function startLiveUpdates({ auth, queryClient, device: { pushGateway } }: Services): void {
  function invalidateTopic(topic: PushMessage['topic']) {
    for (const keyPrefix of topic === 'all' ? Object.keys(TOPICS) : [topic]) {
      queryClient.invalidateQueries({ queryKey: [keyPrefix] })
    }
  }

  async function updateRegistration() {
    try {
      const token = await auth.getToken()
      if (token !== null && onlineManager.isOnline() && focusManager.isFocused()) {
        pushGateway.register(token)
      } else {
        pushGateway.unregister()
      }
    } catch (error) {
      // The keystore can be locked. The next resume tries again.
      console.warn('Registering the push gateway failed', error)
    }
  }

  pushGateway.onMessage(({ topic }) => invalidateTopic(topic))
  auth.store.subscribe(updateRegistration)
  onlineManager.subscribe(updateRegistration)
  focusManager.subscribe(updateRegistration)
  // Some networks block WebSockets, so a resume must not depend on the gateway's own 'all' message.
  focusManager.subscribe(isFocused => isFocused && invalidateTopic('all'))
}
