import type { TokenStorage } from '@/shared/device'
import { createPersistedStore, type PersistedStore } from '@/shared/services'

export interface AuthState {
  /** 'expired' asks for sign-in but keeps `userId`, and with it the account's data on the phone. */
  status: 'signedOut' | 'signedIn' | 'expired'
  userId: string | null
}

export interface AuthSession {
  store: PersistedStore<AuthState>
  restore(): Promise<void>
  getToken(): Promise<string | null>
  signIn(credentials: { token: string; userId: string }): Promise<void>
  signOut(): Promise<void>
  expire(): void
  /** Calls `listener` when the account leaves this phone: sign-out, a revoked token or another account's sign-in. */
  onAccountRemoved(listener: () => void): void
}

export function createAuthSession(tokenStorage: TokenStorage): AuthSession {
  const store = createPersistedStore<AuthState>({
    name: 'auth',
    version: 1,
    initialState: { status: 'signedOut', userId: null },
  })
  let cachedToken: string | null = null

  return {
    store,

    async restore() {
      await store.persist.rehydrate()
      // The iOS keychain survives a reinstall, which empties this store.
      if (store.persist.hasHydrated() && store.getState().status === 'signedOut') {
        await tokenStorage.deleteToken()
      }
    },

    // A keystore error fails the one request that asked for the token; the next request reads again.
    async getToken() {
      if (store.getState().status !== 'signedIn') {
        return null
      }
      cachedToken ??= await tokenStorage.readToken()
      return cachedToken
    },

    async signIn({ token, userId }) {
      await tokenStorage.writeToken(token)
      cachedToken = token
      store.setState({ status: 'signedIn', userId })
    },

    async signOut() {
      cachedToken = null
      store.setState({ status: 'signedOut', userId: null })
      await tokenStorage.deleteToken()
    },

    expire() {
      if (store.getState().status === 'signedIn') {
        store.setState({ status: 'expired' })
      }
    },

    onAccountRemoved(listener) {
      store.subscribe((state, previousState) => {
        if (previousState.userId !== null && state.userId !== previousState.userId) {
          listener()
        }
      })
    },
  }
}
