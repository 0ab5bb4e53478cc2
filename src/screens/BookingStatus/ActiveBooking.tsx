import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'

import {
  Bill,
  type Booking,
  FastingNotice,
  formatSlot,
  getBookingStatus,
  isAwaitingCollection,
  isPayable,
} from '@/entities/booking'
import { getFirstName } from '@/entities/member'
import { CancelBookingButton } from '@/features/cancel-booking'
import { PaymentDeadlineNotice } from '@/features/pay-booking'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { Button, Column, GradientPanel, IconLabel, Row, Text } from '@/shared/ui'

import { BookingTimeline } from './BookingTimeline'

export function ActiveBooking({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const now = useNow()

  return (
    <>
      <GradientPanel>
        <Text color="onGradient">{t(`booking.statuses.${getBookingStatus(booking)}`)}</Text>
        <Text variant="heading" color="onGradient">
          {formatSlot(booking.slotStart, now)}
        </Text>
        <IconLabel
          variant="body"
          color="onGradient"
          icon={MapPin}
          label={`${getFirstName(booking.patientName)} · ${booking.addressLine}, ${booking.pincode}`}
        />
      </GradientPanel>
      {isPayable(booking) && <PaymentDeadlineNotice paymentDueAt={booking.paymentDueAt} />}
      {isAwaitingCollection(booking) && (
        <FastingNotice slotStart={booking.slotStart} fastingHours={booking.fastingHours} />
      )}
      <BookingTimeline booking={booking} />
      <Bill booking={booking} />
      <Row gap="md">
        {booking.canReschedule && (
          <Column flex={1}>
            <Button
              variant="tonal"
              label={t('booking.reschedule')}
              requiresNetwork
              onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
            />
          </Column>
        )}
        {booking.canCancel && (
          <Column flex={1}>
            <CancelBookingButton booking={booking} />
          </Column>
        )}
      </Row>
    </>
  )
}
