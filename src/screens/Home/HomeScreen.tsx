import { useSelectedMemberQuery } from '@/entities/member'
import { useServices } from '@/shared/services'
import { QueryBoundary, Screen } from '@/shared/ui'

import { AppointmentsSection } from './AppointmentsSection'
import { HomeHeader } from './HomeHeader'
import { NewReportNotices } from './NewReportNotices'
import { Shortcuts } from './Shortcuts'
import { StepsSection } from './StepsSection'
import { TodayDosesSection } from './TodayDosesSection'
import { UpcomingSection } from './UpcomingSection'

export function HomeScreen() {
  const { queryClient } = useServices()
  const memberQuery = useSelectedMemberQuery()

  return (
    <Screen header={<HomeHeader />} onRefresh={() => queryClient.invalidateQueries()}>
      <Shortcuts />
      <NewReportNotices />
      <QueryBoundary query={memberQuery}>
        {member => (
          <>
            <TodayDosesSection member={member} />
            <UpcomingSection member={member} />
            <AppointmentsSection memberId={member.id} />
            <StepsSection member={member} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  )
}
