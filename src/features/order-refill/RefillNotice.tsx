import CircleX from 'lucide-react-native/icons/circle-x'
import PackageCheck from 'lucide-react-native/icons/package-check'
import Store from 'lucide-react-native/icons/store'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'

import { describeStock, formatQuantity, getMedicineTitle, isStockLow, type Medicine } from '@/entities/medicine'
import { getRefillStatus, isOrderOpen, type RefillOrder, useRefillOrderQuery } from '@/entities/refill'
import { useRootNavigation } from '@/shared/navigation'
import { type IconAppearance, Notice } from '@/shared/ui'

import { RefillButton } from './RefillButton'
import { useRefillOffer } from './useRefillOffer'

const ORDER_APPEARANCES: Record<RefillOrder['state'], IconAppearance> = {
  sent: { icon: Store, tone: 'blue' },
  accepted: { icon: Store, tone: 'blue' },
  ready: { icon: PackageCheck, tone: 'green' },
  cancelled: { icon: CircleX, tone: 'red' },
}

function RefillPrompt({ medicine }: { medicine: Medicine }) {
  const offer = useRefillOffer(medicine)

  return (
    <Notice
      icon={TriangleAlert}
      tone="amber"
      title={`${getMedicineTitle(medicine)}: ${describeStock(medicine)}`}
      message={offer?.description}
      action={<RefillButton medicine={medicine} />}
    />
  )
}

function OrderNotice({ medicine, order }: { medicine: Medicine; order: RefillOrder }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()

  return (
    <Notice
      {...ORDER_APPEARANCES[order.state]}
      title={`${getMedicineTitle(medicine)}: ${t(`refill.statuses.${getRefillStatus(order)}`)}`}
      message={`${formatQuantity(order.qty, order.unit)} · ${order.pharmacy.name}`}
      onPress={() => navigate('RefillOrder', { medicineId: medicine.id })}
    />
  )
}

/** The medicine's open order, or else the prompt if its stock is low, after the last order if that was declined. */
export function RefillNotice({ medicine }: { medicine: Medicine }) {
  const order = useRefillOrderQuery(medicine.id).data

  if (order && isOrderOpen(order)) {
    return <OrderNotice medicine={medicine} order={order} />
  }
  return (
    isStockLow(medicine) && (
      <>
        {order?.isDeclined && <OrderNotice medicine={medicine} order={order} />}
        <RefillPrompt medicine={medicine} />
      </>
    )
  )
}
