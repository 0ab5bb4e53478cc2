import { useTranslation } from 'react-i18next'

import type { DatePickerProps } from '@/shared/device'
import type { Disclosure } from '@/shared/lib'
import { useServices } from '@/shared/services'

interface DateTimePickerProps extends Omit<DatePickerProps, 'confirmLabel' | 'cancelLabel' | 'onCancel'> {
  disclosure: Omit<Disclosure, 'open'>
}

/** Mounts the device's picker only while it is open, because native instances remove each other's listeners. */
export function DateTimePicker({ disclosure, onConfirm, ...pickerProps }: DateTimePickerProps) {
  const { t } = useTranslation()
  const { DatePicker } = useServices().device

  if (!disclosure.isOpen) {
    return null
  }
  return (
    <DatePicker
      {...pickerProps}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      onCancel={disclosure.close}
      onConfirm={value => {
        disclosure.close()
        onConfirm(value)
      }}
    />
  )
}
