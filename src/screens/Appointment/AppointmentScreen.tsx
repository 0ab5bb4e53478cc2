import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'

import {
  type Appointment,
  APPOINTMENT_STATUS_APPEARANCES,
  getAppointmentStatus,
  useAppointmentQuery,
} from '@/entities/appointment'
import { describeProvider, PROVIDER_APPEARANCES, ProviderFacts } from '@/entities/provider'
import { CancelAppointmentButton } from '@/features/cancel-appointment'
import { formatDayAndTime } from '@/shared/lib'
import { type RootStackScreenProps, useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import {
  Button,
  Card,
  GradientPanel,
  IconLabel,
  IconTile,
  Notice,
  QueryBoundary,
  RowContent,
  Screen,
  StackHeader,
  Text,
} from '@/shared/ui'

function AppointmentDetail({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const now = useNow()
  const { provider, memberId } = appointment
  const status = getAppointmentStatus(appointment, now)
  const isUpcoming = status === 'requested' || status === 'confirmed'

  return (
    <>
      <Notice
        {...APPOINTMENT_STATUS_APPEARANCES[status]}
        title={t(`appointment.statuses.${status}`)}
        message={t(`appointment.statusMessages.${status}`)}
      />
      <GradientPanel>
        <Text variant="heading" color="onGradient">
          {formatDayAndTime(appointment.slotStart, now)}
        </Text>
        <IconLabel
          variant="body"
          color="onGradient"
          icon={UserRound}
          label={t('appointment.forPatient', { name: appointment.patientName })}
        />
      </GradientPanel>
      <Card>
        <RowContent
          leading={<IconTile {...PROVIDER_APPEARANCES[provider.type]} />}
          title={provider.name}
          subtitle={describeProvider(provider)}
        />
      </Card>
      <ProviderFacts provider={provider} />
      {isUpcoming && <CancelAppointmentButton appointment={appointment} />}
      {!isUpcoming && provider.verified && memberId !== null && (
        <Button
          label={t('booking.bookAgain')}
          onPress={() => navigation.replace('ProviderDetail', { providerId: provider.id, memberId })}
        />
      )}
    </>
  )
}

export function AppointmentScreen({ route }: RootStackScreenProps<'Appointment'>) {
  const { t } = useTranslation()
  const appointmentQuery = useAppointmentQuery(route.params.appointmentId)

  return (
    <Screen header={<StackHeader title={t('appointment.title')} />} onRefresh={appointmentQuery.refetch}>
      <QueryBoundary query={appointmentQuery}>
        {appointment => <AppointmentDetail appointment={appointment} />}
      </QueryBoundary>
    </Screen>
  )
}
