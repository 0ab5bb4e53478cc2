import CalendarX from 'lucide-react-native/icons/calendar-x'
import Check from 'lucide-react-native/icons/check'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'

import type { IconAppearance } from '@/shared/ui'

import type { Appointment } from './queries'

/** A requested appointment whose start has passed is 'expired', and a confirmed one is 'started'. */
type AppointmentStatus = Appointment['state'] | 'expired' | 'started'

export const APPOINTMENT_STATUS_APPEARANCES: Record<AppointmentStatus, IconAppearance> = {
  requested: { icon: Clock, tone: 'amber' },
  expired: { icon: CalendarX, tone: 'amber' },
  confirmed: { icon: CircleCheck, tone: 'green' },
  started: { icon: CircleCheck, tone: 'blue' },
  cancelled: { icon: CalendarX, tone: 'red' },
  done: { icon: Check, tone: 'blue' },
}

export function getAppointmentStatus({ state, slotStart }: Appointment, now: Date): AppointmentStatus {
  const hasStarted = now > new Date(slotStart)
  if (hasStarted && state === 'requested') return 'expired'
  if (hasStarted && state === 'confirmed') return 'started'
  return state
}
