import CircleX from 'lucide-react-native/icons/circle-x'
import Info from 'lucide-react-native/icons/info'
import { useTranslation } from 'react-i18next'

import { getRefillStatus, isOrderOpen, type RefillOrder } from '@/entities/refill'
import { formatDayAndTime, listKeys } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { IconLabel, Notice, Timeline } from '@/shared/ui'

export function OrderProgress({ order }: { order: RefillOrder }) {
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
