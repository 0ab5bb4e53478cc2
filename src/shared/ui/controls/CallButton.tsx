import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { formatPhone } from '@/shared/lib'

import { showToast } from '../feedback/Toast'
import { IconButton } from './IconButton'

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation()

  function openDialer() {
    Linking.openURL(`tel:${phone}`).catch(() => showToast(t('common.callFailed', { phone: formatPhone(phone) })))
  }

  return (
    <IconButton
      icon={Phone}
      tone="green"
      iconSize={22}
      accessibilityLabel={t('common.call', { name })}
      onPress={openDialer}
    />
  )
}
