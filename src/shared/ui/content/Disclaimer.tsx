import Info from 'lucide-react-native/icons/info'
import { useTranslation } from 'react-i18next'

import { IconLabel } from './IconLabel'

export function Disclaimer() {
  const { t } = useTranslation()

  return <IconLabel icon={Info} label={t('common.disclaimer')} />
}
