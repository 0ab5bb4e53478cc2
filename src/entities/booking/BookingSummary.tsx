import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'

import { useNow } from '@/shared/services'
import { IconTile, ListCard, ListRow } from '@/shared/ui'

import { type Booking, formatBookingAddress, formatSlot, getBookingTitle } from './booking'

export function BookingSummary({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const now = useNow()

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={CalendarDays} tone="teal" />}
        title={formatSlot(booking.slotStart, now)}
        subtitle={t('booking.testsForPatient', { tests: getBookingTitle(booking), name: booking.patientName })}
      />
      <ListRow
        leading={<IconTile icon={MapPin} tone="blue" />}
        title={booking.addressLabel}
        subtitle={formatBookingAddress(booking)}
      />
    </ListCard>
  )
}
