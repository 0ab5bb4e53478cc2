import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_MARGIN, spacing } from '@/shared/theme'

import { ErrorNotice } from '../feedback/ErrorNotice'
import { QueryFallback } from '../feedback/QueryBoundary'
import { SkeletonCards } from '../feedback/Skeleton'
import { useRefreshControl } from './useRefreshControl'

// Clears a floating button at the bottom of the screen.
const BOTTOM_PADDING = 80

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>
  renderItem(item: Item, index: number): ReactNode
  emptyState: ReactElement
  header?: ReactNode
  skeleton?: ReactNode
  ref?: RefObject<FlashListRef<Item> | null>
}

/** A virtualized list of cards, with loading, empty and error states, pull to refresh, and paging on scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
  ref,
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl(query.refetch)
  const defaultRef = useRef<FlashListRef<Item>>(null)
  const listRef = ref ?? defaultRef
  useScrollToTop(listRef)

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage()
    }
  }

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom: insets.bottom + BOTTOM_PADDING }}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.row}>
          {query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : emptyState}
        </View>
      }
      ListFooterComponent={
        <View style={styles.row}>
          {query.isFetchingNextPage && <SkeletonCards count={1} />}
          {query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={loadNextPage} />}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
})
