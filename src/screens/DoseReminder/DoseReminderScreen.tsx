import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Check from 'lucide-react-native/icons/check'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useTranslation } from 'react-i18next'

import { isDoseLogged, MINUTE_MS, SNOOZE_MINUTES, useDoses, useMedicinesQuery } from '@/entities/medicine'
import { MemberAvatar, useMembersQuery } from '@/entities/member'
import { DoseList, useDoseActions } from '@/features/log-dose'
import { formatDayAndTime } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { Button, EmptyState, ListRow, QueryBoundary, Screen, StackHeader } from '@/shared/ui'

/** The doses of one notification. */
export function DoseReminderScreen({ route, navigation }: RootStackScreenProps<'DoseReminder'>) {
  const { memberId, dueAtMs } = route.params
  const { t } = useTranslation()
  const now = useNow()
  const member = useMembersQuery().data?.find(({ id }) => id === memberId)
  const medicinesQuery = useMedicinesQuery(memberId)
  const doses = useDoses(medicinesQuery.data, { startMs: dueAtMs, endMs: dueAtMs + MINUTE_MS })
  const unloggedDoses = doses.filter(dose => !isDoseLogged(dose))
  const { logDoses, snoozeDoses } = useDoseActions()

  function snoozeAndLeave() {
    snoozeDoses(route.params)
    navigation.goBack()
  }

  const footer =
    unloggedDoses.length === 0 ? (
      <Button label={t('common.done')} onPress={navigation.goBack} />
    ) : (
      <>
        <Button
          icon={Check}
          label={t('dose.markAllTaken', { count: unloggedDoses.length })}
          onPress={() => logDoses(unloggedDoses, 'taken')}
        />
        <Button
          variant="tonal"
          icon={AlarmClock}
          label={t('dose.snooze', { minutes: SNOOZE_MINUTES })}
          onPress={snoozeAndLeave}
        />
        <Button
          variant="outline"
          icon={SkipForward}
          label={t('dose.skipAll', { count: unloggedDoses.length })}
          onPress={() => logDoses(unloggedDoses, 'skipped')}
        />
      </>
    )

  return (
    <Screen header={<StackHeader title={t('reminder.screenTitle')} />} footer={footer}>
      {member && (
        <ListRow
          title={member.name}
          subtitle={formatDayAndTime(dueAtMs, now)}
          leading={<MemberAvatar member={member} />}
        />
      )}
      <QueryBoundary query={medicinesQuery}>
        {() =>
          doses.length === 0 ? (
            <EmptyState
              icon={CalendarCheck}
              title={t('reminder.obsoleteTitle')}
              message={t('reminder.obsoleteMessage')}
            />
          ) : (
            <DoseList doses={doses} />
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
