import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Undo from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'

import {
  describeDose,
  type Dose,
  getMedicineAppearance,
  getMedicineTitle,
  isDoseLogged,
  isDoseScheduled,
  type LogStatus,
  SNOOZE_MINUTES,
} from '@/entities/medicine'
import { type Disclosure, formatDayAndTime, formatDayInSentence, formatTime } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Button, IconLabel, IconTile, RowContent, Sheet } from '@/shared/ui'

import { DoseStatusBadge } from './DoseStatusBadge'
import { useDoseActions } from './useDoseActions'

export function DoseSheet({ dose, disclosure }: { dose: Dose; disclosure: Disclosure }) {
  const { t } = useTranslation()
  const now = useNow()
  const { logDoses, snoozeDoses } = useDoseActions()
  const { medicine, status, dueAtMs, actionAtMs } = dose

  function logAndClose(newStatus: LogStatus) {
    logDoses([dose], newStatus)
    disclosure.close()
  }

  function snoozeAndClose() {
    snoozeDoses({ memberId: medicine.memberId, dueAtMs })
    disclosure.close()
  }

  return (
    <Sheet disclosure={disclosure} title={getMedicineTitle(medicine)}>
      <RowContent
        title={describeDose(dose)}
        subtitle={formatDayAndTime(dueAtMs, now)}
        leading={<IconTile {...getMedicineAppearance(medicine)} />}
        trailing={<DoseStatusBadge status={status} />}
      />
      {isDoseLogged(dose) && actionAtMs !== null && (
        <IconLabel
          icon={Clock}
          label={t('dose.loggedAt', { day: formatDayInSentence(actionAtMs, now), time: formatTime(actionAtMs) })}
        />
      )}
      {status !== 'taken' && <Button icon={Check} label={t('dose.markTaken')} onPress={() => logAndClose('taken')} />}
      {status === 'due' && (
        <Button
          variant="tonal"
          icon={AlarmClock}
          label={t('dose.snooze', { minutes: SNOOZE_MINUTES })}
          onPress={snoozeAndClose}
        />
      )}
      {isDoseLogged(dose) && (
        <Button variant="tonal" icon={Undo} label={t('dose.undo')} onPress={() => logAndClose('undone')} />
      )}
      {status !== 'skipped' && isDoseScheduled(dose) && (
        <Button variant="outline" icon={SkipForward} label={t('dose.skip')} onPress={() => logAndClose('skipped')} />
      )}
    </Sheet>
  )
}
