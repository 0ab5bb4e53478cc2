import PackageCheck from 'lucide-react-native/icons/package-check'
import Store from 'lucide-react-native/icons/store'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'

import { formatQuantity, getMedicineTitle, isStockLow, type Medicine } from '@/entities/medicine'
import { isOrderOpen, useRefillOrderQuery } from '@/entities/refill'
import { useRootNavigation } from '@/shared/navigation'
import { Notice } from '@/shared/ui'

import { RefillButton } from './RefillButton'
import { useRefillOffer } from './useRefillOffer'

function RefillPrompt({ medicine, wasDeclined }: { medicine: Medicine; wasDeclined: boolean }) {
  const { t } = useTranslation()
  const description = useRefillOffer(medicine)?.description
  const stock = formatQuantity(medicine.pillsLeft ?? 0, medicine.unit)

  return (
    <Notice
      icon={TriangleAlert}
      tone="amber"
      title={`${getMedicineTitle(medicine)}: ${t('medicine.stockLeft', { stock })}`}
      message={wasDeclined ? `${t('refill.lastOrderDeclined')} ${description ?? ''}` : description}
      action={<RefillButton medicine={medicine} />}
    />
  )
}

/** The status of the medicine's open order, or else the prompt if its stock is low. */
export function RefillNotice({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const order = useRefillOrderQuery(medicine.id).data

  if (!order || !isOrderOpen(order)) {
    return isStockLow(medicine) && <RefillPrompt medicine={medicine} wasDeclined={order?.isDeclined ?? false} />
  }
  const isReady = order.state === 'ready'
  return (
    <Notice
      icon={isReady ? PackageCheck : Store}
      tone={isReady ? 'green' : 'blue'}
      title={`${getMedicineTitle(medicine)}: ${t(`refill.statuses.${order.state}`)}`}
      message={`${formatQuantity(order.qty, order.unit)} · ${order.pharmacy.name}`}
      onPress={() => navigate('RefillOrder', { medicineId: medicine.id })}
    />
  )
}
