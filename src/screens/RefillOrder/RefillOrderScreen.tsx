import CircleX from 'lucide-react-native/icons/circle-x'
import Info from 'lucide-react-native/icons/info'
import { useTranslation } from 'react-i18next'

import {
  getMedicineAppearance,
  formatQuantity,
  getMedicineTitle,
  type Medicine,
  RemovedMedicineScreen,
  useMedicinesQuery,
} from '@/entities/medicine'
import { PROVIDER_APPEARANCES } from '@/entities/provider'
import { getRefillStatus, isOrderOpen, type RefillOrder, useRefillOrderQuery } from '@/entities/refill'
import { RefillOrderActions } from '@/features/order-refill'
import { formatDayAndTime, listKeys } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import {
  CallButton,
  combineQueries,
  IconLabel,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  QueryScreen,
  Screen,
  StackHeader,
  Text,
  Timeline,
} from '@/shared/ui'

function OrderProgress({ order }: { order: RefillOrder }) {
  const { t } = useTranslation()
  const now = useNow()
  const stepTimes = { sent: order.createdAt, accepted: order.acceptedAt, ready: order.readyAt, stocked: order.closedAt }

  if (order.state === 'cancelled') {
    const title = t(`refill.statuses.${getRefillStatus(order)}`)
    return <Notice icon={CircleX} tone="red" title={title} message={t('refill.cancelledMessage')} />
  }
  const steps = listKeys(stepTimes).map(status => {
    const time = stepTimes[status]
    return {
      title: t(`refill.statuses.${status}`),
      detail: time === null ? t('refill.stepPending') : formatDayAndTime(time, now),
      isComplete: time !== null,
    }
  })
  return (
    <>
      <Timeline steps={steps} />
      {isOrderOpen(order) && <IconLabel icon={Info} label={t('refill.pickupHint')} />}
    </>
  )
}

function OrderSummary({ order, medicine }: { order: RefillOrder; medicine: Medicine }) {
  const { name, address, phone } = order.pharmacy

  return (
    <ListCard>
      <ListRow
        title={getMedicineTitle(medicine)}
        subtitle={formatQuantity(order.qty, order.unit)}
        leading={<IconTile {...getMedicineAppearance(medicine)} />}
      />
      <ListRow
        title={name}
        subtitle={address}
        leading={<IconTile {...PROVIDER_APPEARANCES.chemist} />}
        action={<CallButton name={name} phone={phone} />}
      />
    </ListCard>
  )
}

export function RefillOrderScreen({ route }: RootStackScreenProps<'RefillOrder'>) {
  const { t } = useTranslation()
  const screenQuery = combineQueries(useRefillOrderQuery(route.params.medicineId), useMedicinesQuery())

  return (
    <QueryScreen query={screenQuery} title={t('refill.orderTitle')}>
      {([order, medicines]) => {
        const medicine = medicines.find(({ id }) => id === route.params.medicineId)
        if (order === null || medicine === undefined) {
          return <RemovedMedicineScreen />
        }
        return (
          <Screen
            header={
              <StackHeader title={t('refill.orderTitle')}>
                <Text color="secondaryText">{order.code}</Text>
              </StackHeader>
            }
            footer={isOrderOpen(order) && <RefillOrderActions order={order} />}
            onRefresh={screenQuery.refetch}
          >
            <OrderSummary order={order} medicine={medicine} />
            <OrderProgress order={order} />
          </Screen>
        )
      }}
    </QueryScreen>
  )
}
