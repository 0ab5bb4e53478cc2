import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useTranslation } from 'react-i18next'

import { useOutboxEntries } from '@/entities/medicine'
import { Notice } from '@/shared/ui'

export function UnsentDosesWarning() {
  const { t } = useTranslation()
  const count = useOutboxEntries().filter(entry => entry.state === 'unsent').length

  if (count === 0) {
    return null
  }
  return (
    <Notice icon={CloudOff} tone="amber" title={t('dose.unsentTitle', { count })} message={t('dose.unsentMessage')} />
  )
}
