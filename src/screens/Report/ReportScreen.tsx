import { useTranslation } from 'react-i18next'

import { useBookingQuery } from '@/entities/booking'
import { getFirstName } from '@/entities/member'
import type { RootStackScreenProps } from '@/shared/navigation'
import { QueryScreen, ScreenFrame, StackHeader } from '@/shared/ui'

import { ReportViewer } from './ReportViewer'

export function ReportScreen({ route }: RootStackScreenProps<'Report'>) {
  const { t } = useTranslation()
  const bookingQuery = useBookingQuery(route.params.bookingId)

  return (
    <QueryScreen query={bookingQuery}>
      {({ patientName, reportFileId, code }) => (
        <ScreenFrame header={<StackHeader title={t('report.title', { name: getFirstName(patientName) })} />}>
          {reportFileId !== null && <ReportViewer key={reportFileId} fileId={reportFileId} bookingCode={code} />}
        </ScreenFrame>
      )}
    </QueryScreen>
  )
}
