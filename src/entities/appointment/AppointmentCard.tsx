import CalendarX from 'lucide-react-native/icons/calendar-x'
import Check from 'lucide-react-native/icons/check'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import { formatDayAndTime } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { Badge, Card, DateTile, type IconAppearance, Row, RowContent, Text } from '@/shared/ui'

import type { Appointment } from './queries'

export const APPOINTMENT_STATE_APPEARANCES: Record<Appointment['state'], IconAppearance> = {
  requested: { icon: Clock, tone: 'amber' },
  confirmed: { icon: CircleCheck, tone: 'green' },
  cancelled: { icon: CalendarX, tone: 'red' },
  done: { icon: Check, tone: 'blue' },
}

export function AppointmentCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const now = useNow()
  const { id, slotStart, state, provider, patientName } = appointment

  return (
    <Card onPress={() => navigation.navigate('Appointment', { appointmentId: id })}>
      <RowContent
        hasChevron
        leading={<DateTile time={slotStart} tone="rose" />}
        title={provider.name}
        subtitle={formatDayAndTime(slotStart, now)}
      />
      <Row justify="space-between">
        <Badge {...APPOINTMENT_STATE_APPEARANCES[state]} label={t(`appointment.states.${state}`)} />
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {patientName}
        </Text>
      </Row>
    </Card>
  )
}
