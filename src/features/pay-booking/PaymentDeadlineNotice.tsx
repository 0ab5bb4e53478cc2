import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'

import type { PayableBooking } from '@/entities/booking'
import { formatCountdown, formatDayInSentence, formatTime, type TimeInput, toIst } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Notice } from '@/shared/ui'

const MAX_COUNTDOWN_MS = 60 * 60 * 1000

export function PaymentDeadlineNotice({ booking }: { booking: PayableBooking }) {
  const { t } = useTranslation()
  const now = useNow('second')
  const { paymentDueAt } = booking
  const remainingMs = Date.parse(paymentDueAt) - now.getTime()

  if (remainingMs <= 0) {
    return <Notice tone="red" icon={Timer} title={t('payment.overdueTitle')} message={t('payment.overdueMessage')} />
  }
  if (booking.needsNewSlot) {
    const message = t('booking.slotTooCloseMessage', { hours: booking.minLeadHours })
    return <Notice tone="amber" icon={Timer} title={t('booking.slotTooCloseTitle')} message={message} />
  }
  const describeTime = (time: TimeInput) => ({ time: formatTime(time), day: formatDayInSentence(time, now) })
  // A quote can stay payable after its slot has come too close.
  const slotDeadline = toIst(booking.slotStart).subtract(booking.minLeadHours, 'hours')
  if (booking.quotedAt !== null && slotDeadline.isBefore(paymentDueAt)) {
    return (
      <Notice
        tone="blue"
        icon={Timer}
        title={t('payment.slotDeadline', describeTime(slotDeadline.toDate()))}
        message={t('payment.quoteDeadline', describeTime(paymentDueAt))}
      />
    )
  }
  const title =
    remainingMs < MAX_COUNTDOWN_MS
      ? t('payment.heldFor', { countdown: formatCountdown(remainingMs) })
      : t('payment.heldUntil', describeTime(paymentDueAt))
  return <Notice tone="blue" icon={Timer} title={title} message={t('payment.heldMessage')} />
}
