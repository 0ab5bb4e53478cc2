import FileText from 'lucide-react-native/icons/file-text'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { BookingCard, useBookingsQuery } from '@/entities/booking'
import type { RootStackScreenProps } from '@/shared/navigation'
import { Chip, EmptyState, Icon, ListToolbar, PagedList, ScreenFrame, SegmentedControl, StackHeader } from '@/shared/ui'

const SCOPES = ['upcoming', 'past'] as const

export function BookingsScreen({ navigation }: RootStackScreenProps<'Bookings'>) {
  const { t } = useTranslation()
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('upcoming')
  const bookingsQuery = useBookingsQuery({ scope })

  return (
    <ScreenFrame
      header={
        <StackHeader title={t('booking.listTitle')}>
          <Chip
            label={t('report.listTitle')}
            leading={<Icon icon={FileText} size={16} />}
            onPress={() => navigation.navigate('Reports')}
          />
        </StackHeader>
      }
    >
      <ListToolbar>
        <SegmentedControl
          options={SCOPES.map(value => ({ value, label: t(`booking.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </ListToolbar>
      <PagedList
        key={scope}
        query={bookingsQuery}
        renderItem={booking => (
          <BookingCard
            showsPatient
            booking={booking}
            onPress={() => navigation.navigate('BookingStatus', { bookingId: booking.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={FlaskConical}
            title={scope === 'upcoming' ? t('booking.noUpcomingTitle') : t('booking.noPastTitle')}
            message={scope === 'upcoming' ? t('booking.noUpcomingMessage') : t('booking.noPastMessage')}
            action={{ label: t('catalog.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Tests' }) }}
          />
        }
      />
    </ScreenFrame>
  )
}
