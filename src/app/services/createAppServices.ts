import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { createSelectedMemberStore } from '@/entities/member'
import { type ApiError, createApiClient } from '@/shared/api'
import { type AuthSession, createAuthSession } from '@/shared/auth'
import type { Device } from '@/shared/device'
import { i18n } from '@/shared/i18n'
import { createPreferencesStore } from '@/shared/preferences'
import type { Services, Stores } from '@/shared/services'
import { showErrorToast } from '@/shared/ui'

import { createBookingStores, startBookingEffects } from '../booking'
import { createHealthStores, startHealthEffects } from '../health'
import { createMedicineStores, startMedicineEffects } from '../medicine'
import { clearAccountData } from './clearAccountData'
import { startLiveUpdates } from './liveUpdates'
import { createQueryClient, persistQueryCache } from './queryCache'

function createStores(): Stores {
  return {
    preferences: createPreferencesStore(),
    selectedMember: createSelectedMemberStore(),
    ...createBookingStores(),
    ...createMedicineStores(),
    ...createHealthStores(),
  }
}

function endSession(auth: AuthSession, error: ApiError): void {
  if (error.refusal?.errorCode === 'token_revoked') {
    showErrorToast(error)
    auth.signOut()
  } else {
    auth.expire()
  }
}

/** Creates the services that the React tree and the background notification handler share. */
export function createAppServices({ device, apiUrl }: { device: Device; apiUrl: string }): Services {
  const auth = createAuthSession(device.tokenStorage)
  const api = createApiClient({ apiUrl, getToken: auth.getToken, onTokenRejected: error => endSession(auth, error) })
  const queryClient = createQueryClient()
  const stores = createStores()

  async function hydrateServices() {
    const storeHydrations = Object.values(stores).map(store => store.persist.rehydrate())
    const results = await Promise.allSettled([auth.restore(), persistQueryCache(queryClient), ...storeHydrations])
    for (const result of results) {
      // The app must still start; whatever could not be restored keeps its initial state.
      if (result.status === 'rejected') {
        console.warn('Restoring stored state failed', result.reason)
      }
    }
    // The stored cache can lag behind the last change, so it is shown at once but refetched on first use.
    await queryClient.invalidateQueries({ refetchType: 'none' })
  }

  const services: Services = { device, apiUrl, api, auth, queryClient, stores, hydration: hydrateServices() }

  onlineManager.setEventListener(device.networkMonitor.subscribe)
  // A notification action starts the app in the background, where no change event follows.
  focusManager.setFocused(AppState.currentState !== 'background')
  AppState.addEventListener('change', appState => focusManager.setFocused(appState === 'active'))
  stores.preferences.subscribe(({ language }) => i18n.changeLanguage(language))
  auth.onAccountRemoved(() => clearAccountData(services))
  startLiveUpdates(services)
  startBookingEffects(services)
  startMedicineEffects(services)
  startHealthEffects(services)
  return services
}
