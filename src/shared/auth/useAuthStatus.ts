import { useStore } from 'zustand'

import { useServices } from '@/shared/services'

import type { AuthState } from './createAuthSession'

export function useAuthStatus(): AuthState['status'] {
  return useStore(useServices().auth.store, state => state.status)
}
