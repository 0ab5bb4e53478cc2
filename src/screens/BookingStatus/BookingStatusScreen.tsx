import FileText from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type Booking, canBookAgain, isPayable, useBookingQuery } from '@/entities/booking'
import { BookAgainButton } from '@/features/create-booking'
import { formatRupees } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { Button, QueryScreen, Screen, StackHeader } from '@/shared/ui'

import { ActiveBooking } from './ActiveBooking'
import { CancelledBooking } from './CancelledBooking'

export function BookingStatusScreen({ route, navigation }: RootStackScreenProps<'BookingStatus'>) {
  const { t } = useTranslation()
  const { bookingId } = route.params
  const bookingQuery = useBookingQuery(bookingId)

  function renderPrimaryAction(booking: Booking): ReactNode {
    if (booking.needsNewSlot) {
      return (
        <Button
          label={t('booking.pickNewSlot')}
          requiresNetwork
          onPress={() => navigation.navigate('Reschedule', { bookingId })}
        />
      )
    }
    if (isPayable(booking)) {
      const label = t('payment.pay', { amount: formatRupees(booking.amountPaise) })
      return <Button label={label} requiresNetwork onPress={() => navigation.navigate('Payment', { bookingId })} />
    }
    if (booking.reportFileId !== null) {
      return (
        <Button icon={FileText} label={t('report.view')} onPress={() => navigation.navigate('Report', { bookingId })} />
      )
    }
    return canBookAgain(booking) && <BookAgainButton booking={booking} />
  }

  return (
    <QueryScreen query={bookingQuery}>
      {booking => (
        <Screen
          header={<StackHeader title={t('booking.statusTitle', { code: booking.code })} />}
          footer={renderPrimaryAction(booking)}
          onRefresh={bookingQuery.refetch}
        >
          {booking.cancelReason !== null && booking.cancelledAt !== null ? (
            <CancelledBooking booking={booking} reason={booking.cancelReason} cancelledAt={booking.cancelledAt} />
          ) : (
            <ActiveBooking booking={booking} />
          )}
        </Screen>
      )}
    </QueryScreen>
  )
}
