import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PeriodSelect, useHealthSummaryQuery } from '@/entities/health-sample'
import { getMedicineStatus, useAdherenceQuery, useMedicinesQuery } from '@/entities/medicine'
import { type Member, useSelectedMemberQuery } from '@/entities/member'
import { type ExportContents, SharePdfButton } from '@/features/export-health-summary'
import type { RootStackScreenProps } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import {
  combineQueries,
  Disclaimer,
  QueryBoundary,
  QueryScreen,
  type QueryState,
  Screen,
  StackHeader,
} from '@/shared/ui'

import { ContentsPreview } from './ContentsPreview'

function useExportContentsQuery(member: Member, dayCount: number): QueryState<ExportContents> {
  const now = useNow()
  const query = combineQueries(
    useHealthSummaryQuery({ memberId: member.id, days: dayCount }),
    combineQueries(useMedicinesQuery(member.id), useAdherenceQuery(member.id, dayCount)),
  )
  if (query.data === undefined) {
    return { ...query, data: undefined }
  }
  const [summary, [medicines, adherence]] = query.data
  const currentMedicines = medicines.filter(medicine => getMedicineStatus(medicine, now) === 'active')
  return { ...query, data: { member, summary, currentMedicines, adherence } }
}

function MemberExport({ member, initialDayCount }: { member: Member; initialDayCount: number }) {
  const { t } = useTranslation()
  const [dayCount, setDayCount] = useState(initialDayCount)
  const contentsQuery = useExportContentsQuery(member, dayCount)

  return (
    <Screen
      header={<StackHeader title={t('healthExport.title')} />}
      footer={
        <>
          <Disclaimer />
          <SharePdfButton contents={contentsQuery.data} />
        </>
      }
    >
      <PeriodSelect value={dayCount} onChange={setDayCount} />
      <QueryBoundary query={contentsQuery}>{contents => <ContentsPreview {...contents} />}</QueryBoundary>
    </Screen>
  )
}

export function HealthExportScreen({ route }: RootStackScreenProps<'HealthExport'>) {
  const { t } = useTranslation()
  const memberQuery = useSelectedMemberQuery()

  return (
    <QueryScreen query={memberQuery} title={t('healthExport.title')}>
      {member => <MemberExport member={member} initialDayCount={route.params.dayCount} />}
    </QueryScreen>
  )
}
