import { useTranslation } from 'react-i18next'

import { formatDayAndTime } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { Badge, Card, DateTile, Row, RowContent, Text } from '@/shared/ui'

import type { Appointment } from './queries'
import { APPOINTMENT_STATUS_APPEARANCES, getAppointmentStatus } from './status'

export function AppointmentCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const now = useNow()
  const { id, slotStart, provider, patientName } = appointment
  const status = getAppointmentStatus(appointment, now)

  return (
    <Card onPress={() => navigation.navigate('Appointment', { appointmentId: id })}>
      <RowContent
        hasChevron
        leading={<DateTile time={slotStart} tone="rose" />}
        title={provider.name}
        subtitle={formatDayAndTime(slotStart, now)}
      />
      <Row justify="space-between">
        <Badge {...APPOINTMENT_STATUS_APPEARANCES[status]} label={t(`appointment.statuses.${status}`)} />
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {patientName}
        </Text>
      </Row>
    </Card>
  )
}
