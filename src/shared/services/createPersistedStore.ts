import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore, type Mutate, type StoreApi } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>

interface PersistedStoreOptions<State> {
  name: string
  /** Raising it requires `migrate`: without one, zustand discards the stored state. */
  version: number
  migrate?(storedState: unknown, storedVersion: number): State
  initialState: State
}

/** Creates a store kept in AsyncStorage. It holds `initialState` until `services.hydration` resolves. */
export function createPersistedStore<State>(options: PersistedStoreOptions<State>): PersistedStore<State> {
  const { name, version, migrate, initialState } = options
  return createStore<State>()(
    persist(() => initialState, {
      name: `kushal.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  )
}
