import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'

import { getBookingTitle, useBookingsQuery } from '@/entities/booking'
import { getFirstName } from '@/entities/member'
import { countDaysBetween } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { Notice } from '@/shared/ui'

const MAX_REPORT_AGE_DAYS = 2

/** Announces the recent reports of every member, whichever is selected. */
export function NewReportNotices() {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const now = useNow()
  const { data: bookings = [] } = useBookingsQuery({ scope: 'reports' })

  return bookings
    .filter(
      ({ reportReadyAt }) => reportReadyAt !== null && countDaysBetween(reportReadyAt, now) <= MAX_REPORT_AGE_DAYS,
    )
    .map(booking => (
      <Notice
        key={booking.id}
        tone="blue"
        icon={FileText}
        title={t('report.readyTitle', { name: getFirstName(booking.patientName) })}
        message={getBookingTitle(booking)}
        onPress={() => navigate('Report', { bookingId: booking.id })}
      />
    ))
}
