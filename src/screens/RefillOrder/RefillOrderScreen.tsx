import { useTranslation } from 'react-i18next'

import {
  formatQuantity,
  getMedicineAppearance,
  getMedicineStatus,
  getMedicineTitle,
  type Medicine,
  RemovedMedicineScreen,
  useMedicinesQuery,
} from '@/entities/medicine'
import { PROVIDER_APPEARANCES } from '@/entities/provider'
import { isOrderOpen, type RefillOrder, useRefillOrderQuery } from '@/entities/refill'
import { RefillOrderActions, ReorderActions } from '@/features/order-refill'
import type { RootStackScreenProps } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import {
  CallButton,
  combineQueries,
  IconTile,
  ListCard,
  ListRow,
  QueryScreen,
  Screen,
  StackHeader,
  Text,
} from '@/shared/ui'

import { OrderProgress } from './OrderProgress'

interface OrderProps {
  order: RefillOrder
  medicine: Medicine
}

function OrderSummary({ order, medicine }: OrderProps) {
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

function OrderDetail({ order, medicine, onRefresh }: OrderProps & { onRefresh(): Promise<unknown> }) {
  const { t } = useTranslation()
  const isFinished = getMedicineStatus(medicine, useNow()) === 'finished'
  const canReorder = order.state === 'cancelled' && !isFinished

  return (
    <Screen
      header={
        <StackHeader title={t('refill.orderTitle')}>
          <Text color="secondaryText">{order.code}</Text>
        </StackHeader>
      }
      footer={
        isOrderOpen(order) ? <RefillOrderActions order={order} /> : canReorder && <ReorderActions medicine={medicine} />
      }
      onRefresh={onRefresh}
    >
      <OrderSummary order={order} medicine={medicine} />
      <OrderProgress order={order} />
    </Screen>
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
        return <OrderDetail order={order} medicine={medicine} onRefresh={screenQuery.refetch} />
      }}
    </QueryScreen>
  )
}
