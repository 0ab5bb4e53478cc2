import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import {
  Bill,
  type Booking,
  canBookAgain,
  FastingNotice,
  isAwaitingCollection,
  isPaid,
  isPayable,
} from '@/entities/booking'
import { CancelBookingButton } from '@/features/cancel-booking'
import { BookAgainButton } from '@/features/create-booking'
import { EarlierPriceRefundNotice, PaymentDeadlineNotice } from '@/features/pay-booking'
import { useRootNavigation } from '@/shared/navigation'
import { Avatar, Button, CallButton, Column, ListCard, ListRow, Notice, Row } from '@/shared/ui'

import { BookingTimeline } from './BookingTimeline'
import { QuoteRequest } from './QuoteRequest'
import { StatusPanel } from './StatusPanel'

function CollectorCard({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation()

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} tone="teal" />}
        title={name}
        subtitle={t('booking.collector')}
        action={<CallButton name={name} phone={phone} />}
      />
    </ListCard>
  )
}

/** What the user needs to know or do in the booking's current state. */
function CurrentStep({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const { collectorName, collectorPhone } = booking

  if (booking.state === 'awaiting_quote') {
    return <QuoteRequest booking={booking} />
  }
  if (booking.isDelayed) {
    return <Notice tone="amber" icon={Clock} title={t('report.delayedTitle')} message={t('report.delayedMessage')} />
  }
  if (!isPayable(booking) && !isAwaitingCollection(booking)) {
    return null
  }
  return (
    <>
      {isPayable(booking) && <PaymentDeadlineNotice booking={booking} />}
      {collectorName !== null && collectorPhone !== null && (
        <CollectorCard name={collectorName} phone={collectorPhone} />
      )}
      {!booking.needsNewSlot && <FastingNotice slotStart={booking.slotStart} fastingHours={booking.fastingHours} />}
    </>
  )
}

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
      {canBookAgain(booking) && <BookAgainButton booking={booking} variant="tonal" />}
      <Row wrap gap="md">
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
  action: { flexGrow: 1 },
})
