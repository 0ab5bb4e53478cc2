import { useTranslation } from 'react-i18next'

import { AppointmentCard, useAppointmentsQuery } from '@/entities/appointment'
import { useRootNavigation } from '@/shared/navigation'
import { Section, TextButton } from '@/shared/ui'

export function AppointmentsSection({ memberId }: { memberId: string }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const { data: appointments = [] } = useAppointmentsQuery({ scope: 'upcoming', memberId })

  if (appointments.length === 0) {
    return null
  }
  return (
    <Section
      title={t('appointment.listTitle')}
      action={<TextButton label={t('appointment.all')} onPress={() => navigate('Appointments')} />}
    >
      {appointments.map(appointment => (
        <AppointmentCard key={appointment.id} appointment={appointment} />
      ))}
    </Section>
  )
}
