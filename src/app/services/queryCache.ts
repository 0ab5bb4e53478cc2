import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { type Query, QueryClient } from '@tanstack/react-query'
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client'

import { isRetryableError } from '@/shared/api'

declare module '@tanstack/react-query' {
  interface Register {
    /** By default a query is stored until newer ones need its space. A 'permanent' one is never evicted. */
    queryMeta: { persistence: 'none' | 'permanent' }
  }
}

const STALE_TIME_MS = 30_000
/** Raise this when a cached response changes shape incompatibly. The server holds every cached record. */
const CACHE_VERSION = '2'
/** Android cannot read an AsyncStorage entry above 2 MB. */
const MAX_CACHE_CHARACTERS = 1_000_000

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && isRetryableError(error),
      },
      // An offline mutation fails at once. The default would queue it and send it later, unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}

// The default keeps successful queries only, which would drop cached data after one failed refetch.
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persistence !== 'none'
}

/** Serializes the permanent queries, and as many others as fit, the most recently fetched first. */
function serializeWithinLimit(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
  const queries = []
  let characterCount = 0
  for (const query of newestFirst) {
    characterCount += JSON.stringify(query).length
    if (characterCount <= MAX_CACHE_CHARACTERS || query.meta?.persistence === 'permanent') {
      queries.push(query)
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } })
}

/** Restores the cache from AsyncStorage, and from then on saves it after each change. */
export function persistQueryCache(queryClient: QueryClient): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'kushal.queries',
      serialize: serializeWithinLimit,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  })
  return restoration
}
