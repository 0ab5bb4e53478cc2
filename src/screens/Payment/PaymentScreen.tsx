import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { isPayable, useBookingQuery } from '@/entities/booking'
import { PaymentForm } from '@/features/pay-booking'
import type { RootStackScreenProps } from '@/shared/navigation'
import { QueryScreen } from '@/shared/ui'

import { PaymentSuccess } from './PaymentSuccess'

export function PaymentScreen({ route, navigation }: RootStackScreenProps<'Payment'>) {
  const { t } = useTranslation()
  const { bookingId } = route.params
  const bookingQuery = useBookingQuery(bookingId)
  const isCancelled = bookingQuery.data?.state === 'cancelled'
  const openStatus = useCallback(() => navigation.popTo('BookingStatus', { bookingId }), [navigation, bookingId])
  useEffect(() => {
    if (isCancelled) {
      openStatus()
    }
  }, [isCancelled, openStatus])

  return (
    <QueryScreen query={bookingQuery} title={t('payment.title')}>
      {booking => {
        if (isPayable(booking)) {
          return <PaymentForm booking={booking} />
        }
        if (isCancelled || booking.amountPaise === null) {
          return null
        }
        return <PaymentSuccess booking={booking} amountPaise={booking.amountPaise} onTrack={openStatus} />
      }}
    </QueryScreen>
  )
}
