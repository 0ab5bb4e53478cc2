import { useTranslation } from 'react-i18next'

import { countDoses, getCurrentDoseRange, useDoses, useMedicinesQuery } from '@/entities/medicine'
import { useNow } from '@/shared/services'
import { Badge } from '@/shared/ui'

/** Counts the member's doses that are due now, and those missed today. */
export function DoseBadges({ memberId }: { memberId: string }) {
  const { t } = useTranslation()
  const doses = useDoses(useMedicinesQuery(memberId).data, getCurrentDoseRange(useNow()))
  const dueCount = countDoses(doses, 'due')
  const missedCount = countDoses(doses, 'missed')

  return (
    <>
      {dueCount > 0 && <Badge tone="amber" label={t('dose.dueCount', { count: dueCount })} />}
      {missedCount > 0 && <Badge tone="red" label={t('dose.missedCount', { count: missedCount })} />}
    </>
  )
}
