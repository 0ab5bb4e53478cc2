import type { QueryClient } from '@tanstack/react-query'
import { createContext, useContext } from 'react'

import type { ApiClient } from '@/shared/api'
import type { AuthSession } from '@/shared/auth'
import type { Device } from '@/shared/device'
import type { PreferencesStore } from '@/shared/preferences'

/** A slice adds its own store to this interface with `declare module '@/shared/services'`. */
export interface Stores {
  preferences: PreferencesStore
}

export interface Services {
  device: Device
  apiUrl: string
  api: ApiClient
  auth: AuthSession
  queryClient: QueryClient
  stores: Stores
  /** Resolves once the session, the stores and the query cache are restored from storage. */
  hydration: Promise<void>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider')
  }
  return services
}
