import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'

import { formatCountdown, formatDayInSentence, formatTime } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Notice } from '@/shared/ui'

const MAX_COUNTDOWN_MS = 60 * 60 * 1000

export function PaymentDeadlineNotice({ paymentDueAt }: { paymentDueAt: string }) {
  const { t } = useTranslation()
  const now = useNow('second')
  const remainingMs = Date.parse(paymentDueAt) - now.getTime()

  if (remainingMs <= 0) {
    return <Notice tone="red" icon={Timer} title={t('payment.overdueTitle')} message={t('payment.overdueMessage')} />
  }
  const title =
    remainingMs < MAX_COUNTDOWN_MS
      ? t('payment.heldFor', { countdown: formatCountdown(remainingMs) })
      : t('payment.heldUntil', { time: formatTime(paymentDueAt), day: formatDayInSentence(paymentDueAt, now) })
  return <Notice tone="blue" icon={Timer} title={title} message={t('payment.heldMessage')} />
}
