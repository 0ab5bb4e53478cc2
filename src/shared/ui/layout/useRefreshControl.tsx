import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useIsOnline } from '@/shared/api'
import { useTheme } from '@/shared/theme'

/** Returns a pull-to-refresh control that spins for a pull, but not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)

  if (onRefresh === undefined) {
    return undefined
  }
  return (
    <RefreshControl
      // Offline, a refetch stays paused until the network returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true)
        onRefresh().finally(() => setIsRefreshing(false))
      }}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.card}
    />
  )
}
