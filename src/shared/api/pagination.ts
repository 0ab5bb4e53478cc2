import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query'

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

interface CursorPagination {
  initialPageParam: string | null
  getNextPageParam(lastPage: Pick<Page<unknown>, 'nextCursor'>): string | null
}

export const cursorPagination: CursorPagination = {
  initialPageParam: null,
  getNextPageParam: lastPage => lastPage.nextCursor,
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items)
}

/** Finds a record in the cached lists under `queryKey`, so that its own screen opens at once, and offline. */
export function findInCachedPages<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string | undefined,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(item => item.id === id)
}
