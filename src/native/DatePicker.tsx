import { useTranslation } from 'react-i18next'
import NativeDatePicker from 'react-native-date-picker'

import type { DatePickerProps } from '@/shared/device'
import { IST_OFFSET_MINUTES } from '@/shared/lib'
import { useTheme } from '@/shared/theme'

export function DatePicker({ value, confirmLabel, cancelLabel, ...pickerProps }: DatePickerProps) {
  const { i18n } = useTranslation()
  const { isDark, colors } = useTheme()

  return (
    <NativeDatePicker
      {...pickerProps}
      modal
      open
      date={value}
      confirmText={confirmLabel}
      cancelText={cancelLabel}
      locale={`${i18n.language}-IN`}
      theme={isDark ? 'dark' : 'light'}
      buttonColor={colors.primary}
      timeZoneOffsetInMinutes={IST_OFFSET_MINUTES}
    />
  )
}
