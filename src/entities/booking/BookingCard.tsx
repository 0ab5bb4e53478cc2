import CalendarX from 'lucide-react-native/icons/calendar-x'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import CreditCard from 'lucide-react-native/icons/credit-card'
import FileText from 'lucide-react-native/icons/file-text'
import TestTube from 'lucide-react-native/icons/test-tube'
import UserCheck from 'lucide-react-native/icons/user-check'
import { useTranslation } from 'react-i18next'

import { useNow } from '@/shared/services'
import { Badge, Card, Column, DateTile, type IconAppearance, ProgressBar, Row, RowContent, Text } from '@/shared/ui'

import { type Booking, type BookingStatus, formatSlot, getBookingStatus, getBookingTitle } from './booking'

const STATUS_APPEARANCES: Record<BookingStatus, IconAppearance> = {
  awaiting_quote: { icon: Clock, tone: 'blue' },
  pending_payment: { icon: CreditCard, tone: 'amber' },
  confirmed: { icon: CircleCheck, tone: 'green' },
  collector_assigned: { icon: UserCheck, tone: 'green' },
  sample_collected: { icon: TestTube, tone: 'green' },
  delayed: { icon: Clock, tone: 'amber' },
  report_ready: { icon: FileText, tone: 'blue' },
  cancelled: { icon: CalendarX, tone: 'red' },
  expired: { icon: CalendarX, tone: 'red' },
  declined: { icon: CalendarX, tone: 'red' },
}

function BookingProgress({ booking }: { booking: Booking }) {
  const stepTimes = [booking.confirmedAt, booking.collectorAssignedAt, booking.sampleCollectedAt, booking.reportReadyAt]

  return (
    <Row gap="xs" flex={1}>
      {stepTimes.map((stepTime, index) => (
        <Column key={index} flex={1}>
          <ProgressBar fraction={stepTime === null ? 0 : 1} />
        </Column>
      ))}
    </Row>
  )
}

interface BookingCardProps {
  booking: Booking
  /** Names the patient in place of the progress bar, for a list that mixes members. */
  showsPatient?: boolean
  onPress(): void
}

export function BookingCard({ booking, showsPatient, onPress }: BookingCardProps) {
  const { t } = useTranslation()
  const now = useNow()
  const status = getBookingStatus(booking)

  return (
    <Card onPress={onPress}>
      <RowContent
        hasChevron
        leading={<DateTile time={booking.slotStart} tone="teal" />}
        title={getBookingTitle(booking)}
        subtitle={formatSlot(booking.slotStart, now)}
      />
      <Row gap="md" justify="space-between">
        <Badge {...STATUS_APPEARANCES[status]} label={t(`booking.statuses.${status}`)} />
        {showsPatient ? (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {booking.patientName}
          </Text>
        ) : (
          <BookingProgress booking={booking} />
        )}
      </Row>
    </Card>
  )
}
