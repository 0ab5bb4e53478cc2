import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Info from 'lucide-react-native/icons/info'
import { useTranslation } from 'react-i18next'

import {
  buildLoggedDose,
  CORRECTION_WINDOW_DAYS,
  type Dose,
  getDayRange,
  type Medicine,
  useDoseLogsQuery,
  useDoses,
} from '@/entities/medicine'
import { DoseList } from '@/features/log-dose'
import { countDaysBetween } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { EmptyCard, IconLabel, QueryBoundary } from '@/shared/ui'

interface DayDosesProps {
  memberId: string
  medicines: Medicine[]
  date: string
}

function DosesOrEmptyCard({ doses, isReadOnly }: { doses: Dose[]; isReadOnly?: boolean }) {
  const { t } = useTranslation()

  if (doses.length === 0) {
    return (
      <EmptyCard icon={CalendarCheck} tone="green" title={t('dose.noneOnDay')} message={t('dose.noneOnDayMessage')} />
    )
  }
  return (
    <>
      <IconLabel
        icon={Info}
        label={isReadOnly ? t('dose.readOnlyHint', { days: CORRECTION_WINDOW_DAYS }) : t('dose.correctionHint')}
      />
      <DoseList doses={doses} isReadOnly={isReadOnly} />
    </>
  )
}

function RecentDayDoses({ medicines, date }: DayDosesProps) {
  return <DosesOrEmptyCard doses={useDoses(medicines, getDayRange(date))} />
}

function OlderDayDoses({ memberId, medicines, date }: DayDosesProps) {
  const nowMs = useNow().getTime()

  return (
    <QueryBoundary isCompact query={useDoseLogsQuery(memberId, date)}>
      {logs => (
        <DosesOrEmptyCard
          isReadOnly
          doses={logs.flatMap(log => {
            const medicine = medicines.find(({ id }) => id === log.medicineId)
            return medicine ? buildLoggedDose(medicine, log, nowMs) : []
          })}
        />
      )}
    </QueryBoundary>
  )
}

/** Days that can be corrected come from the phone's own data, and older ones from the server. */
export function DayDoses(props: DayDosesProps) {
  const isRecent = countDaysBetween(props.date, useNow()) <= CORRECTION_WINDOW_DAYS

  return isRecent ? <RecentDayDoses {...props} /> : <OlderDayDoses {...props} />
}
