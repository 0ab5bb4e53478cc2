import { useSelectedMemberQuery } from '@/entities/member'
import { useServices } from '@/shared/services'
import { QueryBoundary, Screen } from '@/shared/ui'

import { HomeHeader } from './HomeHeader'
import { MemberSections } from './MemberSections'
import { NewReportNotices } from './NewReportNotices'
import { Shortcuts } from './Shortcuts'

export function HomeScreen() {
  const { queryClient } = useServices()
  const memberQuery = useSelectedMemberQuery()
  const refetchQueries = () => queryClient.invalidateQueries()

  return (
    <Screen header={<HomeHeader />} onRefresh={refetchQueries}>
      <Shortcuts />
      <NewReportNotices />
      <QueryBoundary query={memberQuery}>
        {member => <MemberSections member={member} onRetry={refetchQueries} />}
      </QueryBoundary>
    </Screen>
  )
}
