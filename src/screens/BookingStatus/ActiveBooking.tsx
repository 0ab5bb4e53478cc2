import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Bill, type Booking, canBookAgain, isPaid, PrescriptionRow } from '@/entities/booking'
import { CancelBookingButton } from '@/features/cancel-booking'
import { BookAgainButton } from '@/features/create-booking'
import { EarlierPriceRefundNotice } from '@/features/pay-booking'
import { useRootNavigation } from '@/shared/navigation'
import { Button, Column, ListCard, Row } from '@/shared/ui'

import { BookingTimeline } from './BookingTimeline'
import { CurrentStep } from './CurrentStep'
import { StatusPanel } from './StatusPanel'

export function ActiveBooking({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const bill = (
    <>
      <Bill booking={booking} />
      <EarlierPriceRefundNotice booking={booking} />
    </>
  )

  return (
    <>
      <StatusPanel booking={booking} />
      <CurrentStep booking={booking} />
      {!isPaid(booking) && bill}
      <BookingTimeline booking={booking} />
      {isPaid(booking) && bill}
      {booking.prescriptionFileId !== null && booking.state !== 'awaiting_quote' && (
        <ListCard>
          <PrescriptionRow fileId={booking.prescriptionFileId} subtitle={t('prescription.sentWithBooking')} />
        </ListCard>
      )}
      {canBookAgain(booking) && <BookAgainButton booking={booking} variant="tonal" />}
      <Row wrap>
        {booking.canReschedule && !booking.needsNewSlot && (
          <Column style={styles.action}>
            <Button
              variant="tonal"
              label={t('booking.reschedule')}
              requiresNetwork
              onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
            />
          </Column>
        )}
        {booking.canCancel && (
          <Column style={styles.action}>
            <CancelBookingButton booking={booking} />
          </Column>
        )}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '48%' },
})
