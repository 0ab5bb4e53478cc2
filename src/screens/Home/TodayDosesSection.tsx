import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Pill from 'lucide-react-native/icons/pill'
import { useTranslation } from 'react-i18next'

import {
  countDoses,
  findNextDueTime,
  getCurrentDoseRange,
  isDoseScheduled,
  type Medicine,
  useDoses,
  useMedicinesQuery,
} from '@/entities/medicine'
import type { Member } from '@/entities/member'
import { AddMedicineSheet } from '@/features/edit-medicine'
import { DoseList, RefusedDoseNotices, WhenNeededSection } from '@/features/log-dose'
import { RefillNotice } from '@/features/order-refill'
import { ReminderWarning } from '@/features/sync-reminders'
import { formatDayInSentence, formatTime, getIstDate, useDisclosure } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { EmptyCard, QueryBoundary, Section, Text } from '@/shared/ui'

function NoMedicinesCard({ member }: { member: Member }) {
  const { t } = useTranslation()
  const addSheet = useDisclosure()

  return (
    <>
      <EmptyCard
        icon={Pill}
        tone="violet"
        title={t('medicine.emptyTitle')}
        message={t('medicine.emptyMessage')}
        action={{ label: t('medicine.add'), requiresNetwork: true, onPress: addSheet.open }}
      />
      <AddMedicineSheet member={member} disclosure={addSheet} />
    </>
  )
}

function NoDosesCard({ medicines }: { medicines: Medicine[] }) {
  const { t } = useTranslation()
  const now = useNow()
  const schedules = medicines.flatMap(medicine => medicine.schedules)
  const nextDueAtMs = findNextDueTime(schedules, now.getTime())
  const message =
    nextDueAtMs === null
      ? t('schedule.noUpcomingDose')
      : t('dose.next', { day: formatDayInSentence(nextDueAtMs, now), time: formatTime(nextDueAtMs) })

  return <EmptyCard icon={CalendarCheck} tone="green" title={t('dose.noneToday')} message={message} />
}

export function TodayDosesSection({ member }: { member: Member }) {
  const { t } = useTranslation()
  const medicinesQuery = useMedicinesQuery(member.id)
  const now = useNow()
  const doses = useDoses(medicinesQuery.data, getCurrentDoseRange(now))
  const scheduledDoses = doses.filter(isDoseScheduled)

  return (
    <Section
      title={t('dose.today')}
      action={
        scheduledDoses.length > 0 && (
          <Text weight="medium" color="secondaryText">
            {t('dose.takenOfTotal', { taken: countDoses(scheduledDoses, 'taken'), total: scheduledDoses.length })}
          </Text>
        )
      }
    >
      <ReminderWarning />
      <RefusedDoseNotices />
      <QueryBoundary isCompact query={medicinesQuery}>
        {medicines => {
          if (medicines.length === 0) return <NoMedicinesCard member={member} />
          if (doses.length === 0) return <NoDosesCard medicines={medicines} />
          return <DoseList doses={doses} listDate={getIstDate(now)} />
        }}
      </QueryBoundary>
      {medicinesQuery.data?.map(medicine => (
        <RefillNotice key={medicine.id} medicine={medicine} />
      ))}
      <WhenNeededSection medicines={medicinesQuery.data ?? []} />
    </Section>
  )
}
