import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdherenceQuery, useMedicinesQuery } from '@/entities/medicine'
import { MemberMenu, useSelectedMemberQuery } from '@/entities/member'
import { DOSE_STATUS_APPEARANCES, RefusedDoseNotices } from '@/features/log-dose'
import { formatNumber, getIstDate, listKeys } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { useNow, useServices } from '@/shared/services'
import { combineQueries, Grid, QueryBoundary, Screen, Section, StackHeader, StatTile } from '@/shared/ui'

import { DayDoses } from './DayDoses'
import { DayNavigator } from './DayNavigator'

const ADHERENCE_DAYS = 30

function AdherenceSection({ memberId }: { memberId: string }) {
  const { t } = useTranslation()

  return (
    <Section title={t('dose.lastDays', { days: ADHERENCE_DAYS })}>
      <QueryBoundary isCompact query={useAdherenceQuery(memberId, ADHERENCE_DAYS)}>
        {adherence => (
          <Grid columnCount={3}>
            {listKeys(DOSE_STATUS_APPEARANCES).map(status => (
              <StatTile
                key={status}
                icon={DOSE_STATUS_APPEARANCES[status].icon}
                value={formatNumber(adherence[`${status}Count`])}
                label={t(`dose.statuses.${status}`)}
              />
            ))}
          </Grid>
        )}
      </QueryBoundary>
    </Section>
  )
}

export function DoseHistoryScreen({ route }: RootStackScreenProps<'DoseHistory'>) {
  const { t } = useTranslation()
  const { queryClient } = useServices()
  const today = getIstDate(useNow())
  const [date, setDate] = useState(route.params?.date ?? today)
  const memberQuery = useSelectedMemberQuery()
  const screenQuery = combineQueries(memberQuery, useMedicinesQuery(memberQuery.data?.id))

  return (
    <Screen
      header={
        <StackHeader title={t('dose.history')}>
          <MemberMenu />
        </StackHeader>
      }
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryBoundary query={screenQuery}>
        {([member, medicines]) => (
          <>
            <AdherenceSection memberId={member.id} />
            <RefusedDoseNotices />
            <DayNavigator date={date} onChange={setDate} />
            <DayDoses memberId={member.id} medicines={medicines} date={date} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  )
}
