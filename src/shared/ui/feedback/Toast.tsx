import { AccessibilityInfo } from 'react-native'
import FlashMessage, { showMessage } from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { getErrorMessage } from '@/shared/i18n'
import { createStylesHook, fontFamily, radius, typography } from '@/shared/theme'

const TOAST_DURATION_MS = 3000

export function showToast(message: string): void {
  showMessage({ message })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error))
}

export function ToastHost() {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    <FlashMessage
      floating
      position="top"
      duration={TOAST_DURATION_MS}
      statusBarHeight={insets.top}
      style={styles.toast}
      titleStyle={styles.message}
    />
  )
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { ...typography.body, fontFamily: fontFamily.medium, color: colors.background },
}))
