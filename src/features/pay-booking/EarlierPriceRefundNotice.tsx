import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'

import type { Booking } from '@/entities/booking'
import { formatRupees } from '@/shared/lib'
import { Notice } from '@/shared/ui'

/** A booking that is not cancelled has a refund only if a quote was paid after staff had corrected it. */
export function EarlierPriceRefundNotice({ booking }: { booking: Booking }) {
  const { t } = useTranslation()

  if (booking.refund === null) {
    return null
  }
  return (
    <Notice
      tone="amber"
      icon={Undo2}
      title={t('payment.refundTitle', { amount: formatRupees(booking.refund.amountPaise) })}
      message={t('payment.earlierPricePaid')}
    />
  )
}
