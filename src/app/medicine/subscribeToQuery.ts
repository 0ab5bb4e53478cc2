import { matchQuery, type QueryKey } from '@tanstack/react-query'

import type { Services } from '@/shared/services'

/** Calls `listener` each time a query under `queryKey` is fetched or written. */
export function subscribeToQuery({ queryClient }: Services, queryKey: QueryKey, listener: () => void): void {
  queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && matchQuery({ queryKey }, event.query)) {
      listener()
    }
  })
}
