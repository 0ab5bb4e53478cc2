import { useTranslation } from 'react-i18next'

import type { RefillOrder } from '@/entities/refill'
import { useDisclosure } from '@/shared/lib'
import { Button, ConfirmSheet, ErrorNotice } from '@/shared/ui'

import { useCloseRefillMutation } from './mutations'

export function RefillOrderActions({ order }: { order: RefillOrder }) {
  const { t } = useTranslation()
  const cancelSheet = useDisclosure()
  const cancelOrder = useCloseRefillMutation(order.id, 'cancel')
  const addToStock = useCloseRefillMutation(order.id, 'add-to-stock')

  return (
    <>
      <ErrorNotice error={addToStock.error} onRetry={addToStock.mutate} />
      {order.state === 'ready' && (
        <Button
          label={t('refill.addToStock')}
          requiresNetwork
          isPending={addToStock.isPending}
          onPress={addToStock.mutate}
        />
      )}
      <Button variant="dangerOutline" label={t('refill.cancel')} requiresNetwork onPress={cancelSheet.open} />
      <ConfirmSheet
        disclosure={cancelSheet}
        title={t('refill.cancelTitle')}
        message={t('refill.cancelMessage', { pharmacy: order.pharmacy.name })}
        confirmLabel={t('refill.confirmCancel')}
        dismissLabel={t('refill.keepOrder')}
        mutation={cancelOrder}
        onConfirm={cancelOrder.mutate}
      />
    </>
  )
}
