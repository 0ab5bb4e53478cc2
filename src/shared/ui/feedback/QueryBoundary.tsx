import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/shared/i18n'

import { EmptyCard } from './EmptyCard'
import { EmptyState } from './EmptyState'
import type { QueryState } from './queryState'
import { SkeletonCards } from './Skeleton'

interface QueryFallbackProps {
  query: QueryState<unknown>
  skeleton?: ReactNode
  /** Shows a failure as a card, for a query that fills one section of a screen. */
  isCompact?: boolean
}

/** What a query without data shows: its skeleton, or the reason and Retry. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps) {
  const { t } = useTranslation()

  if (query.error === null && !query.isPaused) {
    return skeleton ?? <SkeletonCards count={isCompact ? 1 : 3} />
  }
  const failure = {
    icon: CloudOff,
    title: t('common.loadFailed'),
    message: query.isPaused ? t('common.checkConnection') : getErrorMessage(query.error),
    action: { label: t('common.retry'), icon: RefreshCw, onPress: query.refetch },
  }
  return isCompact ? <EmptyCard tone="amber" {...failure} /> : <EmptyState {...failure} />
}

interface QueryBoundaryProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>
  children(data: Data): ReactNode
}

/** Shows cached data whenever there is any, even if the latest fetch failed. */
export function QueryBoundary<Data>({ children, ...fallbackProps }: QueryBoundaryProps<Data>) {
  const { data } = fallbackProps.query

  return data === undefined ? <QueryFallback {...fallbackProps} /> : children(data)
}
