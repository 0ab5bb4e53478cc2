import Package from 'lucide-react-native/icons/package'
import Pencil from 'lucide-react-native/icons/pencil'
import Store from 'lucide-react-native/icons/store'
import { useTranslation } from 'react-i18next'

import { describeStock, getMedicineStatus, isStockLow, type Medicine } from '@/entities/medicine'
import { getRefillStatus, isOrderOpen, useRefillOrderQuery } from '@/entities/refill'
import { RefillButton, useRefillOffer } from '@/features/order-refill'
import { formatDay } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { IconTile, ListCard, ListRow, Section } from '@/shared/ui'

export function StockSection({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const now = useNow()
  const order = useRefillOrderQuery(medicine.id).data
  const offer = useRefillOffer(medicine)
  const canOrder = !(order && isOrderOpen(order)) && getMedicineStatus(medicine, now) !== 'finished'

  return (
    <Section title={t('refill.stock')}>
      <ListCard>
        <ListRow
          title={describeStock(medicine)}
          subtitle={canOrder ? offer?.description : undefined}
          leading={<IconTile icon={Package} tone={isStockLow(medicine) ? 'amber' : 'green'} size="small" />}
          action={canOrder && <RefillButton medicine={medicine} />}
        />
        {canOrder && (
          <ListRow
            title={t('refill.customize')}
            leading={<IconTile icon={Pencil} tone="violet" size="small" />}
            onPress={() => navigate('RefillForm', { medicineId: medicine.id })}
          />
        )}
        {order && (
          <ListRow
            title={t(`refill.statuses.${getRefillStatus(order)}`)}
            subtitle={`${order.pharmacy.name} · ${formatDay(order.createdAt, now)}`}
            leading={<IconTile icon={Store} tone="blue" size="small" />}
            onPress={() => navigate('RefillOrder', { medicineId: medicine.id })}
          />
        )}
      </ListCard>
    </Section>
  )
}
