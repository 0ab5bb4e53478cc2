import FlaskConical from 'lucide-react-native/icons/flask-conical'
import { useTranslation } from 'react-i18next'

import { type Booking, BookingCard } from '@/entities/booking'
import { useRootNavigation } from '@/shared/navigation'
import { EmptyCard, QueryBoundary, type QueryState, Section, TextButton } from '@/shared/ui'

export function UpcomingSection({ bookingsQuery }: { bookingsQuery: QueryState<Booking[]> }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()

  return (
    <Section
      title={t('booking.upcoming')}
      action={<TextButton label={t('home.allBookings')} onPress={() => navigate('Bookings')} />}
    >
      <QueryBoundary isCompact query={bookingsQuery}>
        {bookings =>
          bookings.length === 0 ? (
            <EmptyCard
              icon={FlaskConical}
              tone="teal"
              title={t('booking.noUpcomingTitle')}
              message={t('booking.noUpcomingMessage')}
              action={{ label: t('catalog.browse'), onPress: () => navigate('Tabs', { screen: 'Tests' }) }}
            />
          ) : (
            bookings.map(booking => (
              <BookingCard
                key={booking.id}
                booking={booking}
                onPress={() => navigate('BookingStatus', { bookingId: booking.id })}
              />
            ))
          )
        }
      </QueryBoundary>
    </Section>
  )
}
