import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import {
  describeDose,
  type Dose,
  getMedicineAppearance,
  getMedicineTitle,
  isDoseLogged,
  MINUTE_MS,
  useSnooze,
} from '@/entities/medicine'
import { useIsOnline } from '@/shared/api'
import { formatDayAndTime, formatTime, getIstDate, useDisclosure } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Button, IconTile, ListRow, Row, Text, TextButton } from '@/shared/ui'

import { DoseSheet } from './DoseSheet'
import { DoseStatusBadge } from './DoseStatusBadge'
import { useDoseActions } from './useDoseActions'

const UNDO_OFFER_MS = MINUTE_MS
/** Below this width, the medicine's name needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 340

export interface DoseRowProps {
  dose: Dose
  /** The day that the list shows. A dose of another day names its own. */
  listDate?: string
  isReadOnly?: boolean
  /** Titles the row with its day and time, for a list of one medicine's doses. */
  isTitledByTime?: boolean
}

function DoseTime({ dose, listDate }: DoseRowProps) {
  const { t } = useTranslation()
  const now = useNow()
  const snooze = useSnooze({ memberId: dose.medicine.memberId, dueAtMs: dose.dueAtMs })
  const isSnoozed = snooze !== undefined && snooze.untilMs > now.getTime() && !isDoseLogged(dose)

  if (dose.status !== 'due' && !isSnoozed) {
    const isOtherDay = listDate !== undefined && listDate !== getIstDate(dose.dueAtMs)
    return isOtherDay ? formatDayAndTime(dose.dueAtMs, now) : formatTime(dose.dueAtMs)
  }
  return (
    <Text weight="medium" color="amber">
      {isSnoozed ? t('dose.snoozedUntil', { time: formatTime(snooze.untilMs) }) : t('dose.dueNow')}
    </Text>
  )
}

/** Take for a due dose, and Undo for one that was just logged. */
function DoseRowAction({ dose }: { dose: Dose }) {
  const { t } = useTranslation()
  const { logDoses } = useDoseActions()
  const name = getMedicineTitle(dose.medicine)

  if (dose.status === 'due') {
    return (
      <Button
        size="small"
        label={t('dose.take')}
        accessibilityLabel={t('dose.takeNamed', { name })}
        onPress={() => logDoses([dose], 'taken')}
      />
    )
  }
  // The badge takes the position of Take, so that a double tap cannot undo the dose.
  return (
    <Row gap="md">
      <TextButton
        label={t('dose.undo')}
        accessibilityLabel={t('dose.undoNamed', { name })}
        onPress={() => logDoses([dose], 'undone')}
      />
      <DoseStatusBadge status={dose.status} />
    </Row>
  )
}

export function DoseRow({ dose, listDate, isReadOnly, isTitledByTime }: DoseRowProps) {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  const { width, fontScale } = useWindowDimensions()
  const isOnline = useIsOnline()
  const now = useNow()
  const isActionRecent = (dose.actionAtMs ?? 0) + UNDO_OFFER_MS > now.getTime()
  const hasAction = dose.status === 'due' || (isDoseLogged(dose) && isActionRecent)
  // An online log is normally sent within a moment, so the label would only flicker.
  const showsUnsentLabel = dose.isUnsent && !(isOnline && isActionRecent)
  const details = showsUnsentLabel ? `${describeDose(dose)}\n${t('dose.unsent')}` : describeDose(dose)

  return (
    <>
      <ListRow
        title={isTitledByTime ? formatDayAndTime(dose.dueAtMs, now) : getMedicineTitle(dose.medicine)}
        subtitle={
          isTitledByTime ? (
            details
          ) : (
            <Text color="secondaryText">
              <DoseTime dose={dose} listDate={listDate} /> · {details}
            </Text>
          )
        }
        leading={width / fontScale >= MIN_WIDTH_FOR_ICON && <IconTile {...getMedicineAppearance(dose.medicine)} />}
        trailing={!hasAction && <DoseStatusBadge status={dose.status} />}
        action={dose.status === 'upcoming' ? undefined : hasAction && <DoseRowAction dose={dose} />}
        onPress={isReadOnly ? undefined : sheet.open}
      />
      {sheet.isOpen && <DoseSheet dose={dose} disclosure={sheet} />}
    </>
  )
}
