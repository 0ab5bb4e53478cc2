import type { StoreApi } from 'zustand'

import type { Services } from '@/shared/services'

/** Removes everything that belongs to the account from the phone. */
export function clearAccountData({ queryClient, stores }: Services): void {
  queryClient.clear()
  const allStores: StoreApi<unknown>[] = Object.values(stores)
  for (const store of allStores) {
    if (store !== stores.preferences) {
      store.setState(store.getInitialState(), true)
    }
  }
}
