import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppointmentCard, useAppointmentsQuery } from '@/entities/appointment'
import type { RootStackScreenProps } from '@/shared/navigation'
import { EmptyState, ListToolbar, PagedList, ScreenFrame, SegmentedControl, StackHeader } from '@/shared/ui'

const SCOPES = ['upcoming', 'past'] as const

export function AppointmentsScreen({ navigation }: RootStackScreenProps<'Appointments'>) {
  const { t } = useTranslation()
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('upcoming')
  const appointmentsQuery = useAppointmentsQuery({ scope })

  return (
    <ScreenFrame header={<StackHeader title={t('appointment.listTitle')} />}>
      <ListToolbar>
        <SegmentedControl
          options={SCOPES.map(value => ({ value, label: t(`booking.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </ListToolbar>
      <PagedList
        key={scope}
        query={appointmentsQuery}
        renderItem={appointment => <AppointmentCard appointment={appointment} />}
        emptyState={
          <EmptyState
            icon={Stethoscope}
            title={scope === 'upcoming' ? t('appointment.noUpcomingTitle') : t('appointment.noPastTitle')}
            message={t('appointment.emptyMessage')}
            action={{
              label: t('appointment.findProvider'),
              onPress: () => navigation.popTo('Nearby', undefined, { merge: true }),
            }}
          />
        }
      />
    </ScreenFrame>
  )
}
