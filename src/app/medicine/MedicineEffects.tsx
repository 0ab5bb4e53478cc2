import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { getMedicinesQueryOptions } from '@/entities/medicine'
import {
  getUpcomingBookingsQueryOptions,
  parseBookingId,
  parseDoseGroup,
  useNotificationPermissionsQuery,
  useReminderStatus,
} from '@/features/sync-reminders'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'

/** Observes the planner's queries, so that they refetch on open and on reconnection whichever screen is shown. */
function useReminderSources(): void {
  const { api } = useServices()
  useQuery({ ...getMedicinesQueryOptions(api), refetchOnWindowFocus: 'always', refetchOnReconnect: 'always' })
  useInfiniteQuery(getUpcomingBookingsQueryOptions(api))
  useNotificationPermissionsQuery()
}

function useOpenedNotificationScreen(): void {
  const { navigate } = useRootNavigation()
  const store = useServices().stores.reminderStatus
  const notificationId = useReminderStatus('openedNotificationId')

  useEffect(() => {
    if (notificationId === null) {
      return
    }
    store.setState({ openedNotificationId: null })
    const doseGroup = parseDoseGroup(notificationId)
    const bookingId = parseBookingId(notificationId)
    if (doseGroup !== null) {
      navigate('DoseReminder', doseGroup)
    } else if (bookingId !== null) {
      navigate('BookingStatus', { bookingId })
    }
  }, [navigate, notificationId, store])
}

export function MedicineEffects() {
  useReminderSources()
  useOpenedNotificationScreen()
  return null
}
