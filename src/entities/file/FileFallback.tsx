import { SCREEN_MARGIN } from '@/shared/theme'
import { Column, QueryFallback, type QueryState, Skeleton, SkeletonCards } from '@/shared/ui'

/** Fills a viewer while its file loads, or after that has failed. */
export function FileFallback({ query }: { query: QueryState<unknown> }) {
  const skeleton = (
    <SkeletonCards count={1}>
      <Skeleton height={360} />
    </SkeletonCards>
  )
  return (
    <Column flex={1} style={{ padding: SCREEN_MARGIN }}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Column>
  )
}
