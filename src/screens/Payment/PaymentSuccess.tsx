import { useTranslation } from 'react-i18next'

import { type Booking, BookingSummary, FastingNotice } from '@/entities/booking'
import { formatRupees } from '@/shared/lib'
import { Button, Screen, StackHeader, SuccessMark } from '@/shared/ui'

interface PaymentSuccessProps {
  booking: Booking
  amountPaise: number
  onTrack(): void
}

export function PaymentSuccess({ booking, amountPaise, onTrack }: PaymentSuccessProps) {
  const { t } = useTranslation()

  return (
    <Screen header={<StackHeader />} footer={<Button label={t('payment.track')} onPress={onTrack} />}>
      <SuccessMark
        title={t('payment.successTitle')}
        message={t('payment.successMessage', { amount: formatRupees(amountPaise), code: booking.code })}
      />
      <BookingSummary booking={booking} />
      <FastingNotice slotStart={booking.slotStart} fastingHours={booking.fastingHours} />
    </Screen>
  )
}
