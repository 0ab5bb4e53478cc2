import { useBookingsQuery } from '@/entities/booking'
import { useMedicinesQuery } from '@/entities/medicine'
import type { Member } from '@/entities/member'
import { QueryFallback, type QueryState } from '@/shared/ui'

import { AppointmentsSection } from './AppointmentsSection'
import { StepsSection } from './StepsSection'
import { TodayDosesSection } from './TodayDosesSection'
import { UpcomingSection } from './UpcomingSection'

function isUnavailable({ data, error, isPaused }: QueryState<unknown>): boolean {
  return data === undefined && (error !== null || isPaused)
}

export function MemberSections({ member, onRetry }: { member: Member; onRetry(): Promise<void> }) {
  const medicinesQuery = useMedicinesQuery(member.id)
  const bookingsQuery = useBookingsQuery({ scope: 'upcoming', memberId: member.id })

  // An outage gets one message in place of one per section.
  if (isUnavailable(medicinesQuery) && isUnavailable(bookingsQuery)) {
    return <QueryFallback query={{ ...medicinesQuery, refetch: onRetry }} />
  }
  return (
    <>
      <TodayDosesSection member={member} />
      <UpcomingSection bookingsQuery={bookingsQuery} />
      <AppointmentsSection memberId={member.id} />
      <StepsSection member={member} />
    </>
  )
}
