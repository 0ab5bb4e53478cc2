import MapPin from 'lucide-react-native/icons/map-pin'
import User from 'lucide-react-native/icons/user'
import { useTranslation } from 'react-i18next'

import { type Booking, formatBookingAddress, formatSlot, getBookingStatus, getBookingTitle } from '@/entities/booking'
import { getFirstName } from '@/entities/member'
import { useNow } from '@/shared/services'
import { GradientPanel, IconLabel, Text } from '@/shared/ui'

/** Leads with the visit until the sample is collected, and with the tests afterwards. */
export function StatusPanel({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const now = useNow()
  const { heading, ...detail } =
    booking.sampleCollectedAt === null
      ? {
          heading: formatSlot(booking.slotStart, now),
          icon: MapPin,
          label: `${getFirstName(booking.patientName)} · ${formatBookingAddress(booking)}`,
        }
      : { heading: getBookingTitle(booking), icon: User, label: booking.patientName }

  return (
    <GradientPanel>
      <Text aria-live="polite" color="onGradient">
        {t(`booking.statuses.${getBookingStatus(booking)}`)}
      </Text>
      <Text variant="heading" color="onGradient">
        {heading}
      </Text>
      <IconLabel variant="body" color="onGradient" {...detail} />
    </GradientPanel>
  )
}
