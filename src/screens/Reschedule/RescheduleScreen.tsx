import { useTranslation } from 'react-i18next'

import { useBookingQuery } from '@/entities/booking'
import { RescheduleForm } from '@/features/reschedule-booking'
import type { RootStackScreenProps } from '@/shared/navigation'
import { QueryScreen } from '@/shared/ui'

export function RescheduleScreen({ route, navigation }: RootStackScreenProps<'Reschedule'>) {
  const { t } = useTranslation()
  const bookingQuery = useBookingQuery(route.params.bookingId)

  return (
    <QueryScreen query={bookingQuery} title={t('booking.reschedule')}>
      {booking => <RescheduleForm booking={booking} onSaved={navigation.goBack} />}
    </QueryScreen>
  )
}
