import { useScrollToTop } from '@react-navigation/native'
import { type ReactNode, useRef, useState } from 'react'
import { View } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStylesHook, SCREEN_MARGIN, spacing } from '@/shared/theme'

import { OfflineBanner } from '../feedback/OfflineBanner'
import { useRefreshControl } from './useRefreshControl'

interface ScreenFrameProps {
  header: ReactNode
  children: ReactNode
}

/** The background, header and offline banner, for a screen whose content does its own scrolling. */
export function ScreenFrame({ header, children }: ScreenFrameProps) {
  const styles = useStyles()

  return (
    <View style={styles.frame}>
      {header}
      <OfflineBanner />
      {children}
    </View>
  )
}

interface ScreenProps extends ScreenFrameProps {
  /** The primary action, fixed above the safe area and the keyboard. */
  footer?: ReactNode
  onRefresh?(): Promise<unknown>
}

export function Screen({ header, footer, onRefresh, children }: ScreenProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl(onRefresh)
  const [footerHeight, setFooterHeight] = useState(0)
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  useScrollToTop(scrollViewRef)

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        tabIndex={0}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, !footer && { marginBottom: insets.bottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}))
