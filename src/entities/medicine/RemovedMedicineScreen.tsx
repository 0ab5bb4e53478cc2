import Pill from 'lucide-react-native/icons/pill'
import { useTranslation } from 'react-i18next'

import { EmptyState, Screen, StackHeader } from '@/shared/ui'

/** Replaces an open screen whose medicine was deleted, such as from another phone. */
export function RemovedMedicineScreen() {
  const { t } = useTranslation()

  return (
    <Screen header={<StackHeader />}>
      <EmptyState icon={Pill} title={t('medicine.deleted')} message={t('medicine.deletedMessage')} />
    </Screen>
  )
}
