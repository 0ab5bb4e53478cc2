import { createQueryClient, persistQueryCache } from './queryCache'

const PERSIST_THROTTLE_MS = 1000

async function startQueryClient() {
  const queryClient = createQueryClient()
  await persistQueryCache(queryClient)
  return queryClient
}

async function cacheQuery(queryClient, name, data, meta = undefined) {
  await queryClient.query({ queryKey: [name], queryFn: () => data, meta })
  await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS)
}

async function listRestoredNames() {
  const queryClient = await startQueryClient()
  return queryClient
    .getQueriesData({})
    .map(([[name]]) => name)
    .sort()
}

it('restores a list after a year', async () => {
  await cacheQuery(await startQueryClient(), 'bookings', [])

  jest.setSystemTime(Date.now() + 365 * 24 * 60 * 60 * 1000)

  expect(await listRestoredNames()).toEqual(['bookings'])
})

it('restores a list whose last refetch failed', async () => {
  const queryClient = await startQueryClient()
  await cacheQuery(queryClient, 'bookings', [])

  const failingRefetch = {
    queryKey: ['bookings'],
    queryFn: () => Promise.reject(new Error()),
    staleTime: 0,
    retry: false,
  }
  await Promise.allSettled([queryClient.query(failingRefetch)])
  await jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS)

  expect(await listRestoredNames()).toEqual(['bookings'])
})

it('evicts the oldest query that is not permanent when the cache is full', async () => {
  const queryClient = await startQueryClient()

  await cacheQuery(queryClient, 'members', [], { persistence: 'permanent' })
  await cacheQuery(queryClient, 'older', 'x'.repeat(600_000))
  await cacheQuery(queryClient, 'newer', 'x'.repeat(600_000))

  expect(await listRestoredNames()).toEqual(['members', 'newer'])
})
