import { useTranslation } from 'react-i18next'

import { CORRECTION_WINDOW_DAYS, type Medicine, useRecentlyTakenDoses } from '@/entities/medicine'
import { formatDayInSentence, formatTime } from '@/shared/lib'
import { useNow } from '@/shared/services'

/** When a when-needed medicine was last taken. It must be rendered inside a Text. */
export function LastDoseText({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const now = useNow()
  const [lastDose] = useRecentlyTakenDoses(medicine)

  if (lastDose === undefined) {
    return t('dose.noneLoggedRecently', { days: CORRECTION_WINDOW_DAYS })
  }
  return t('dose.lastTaken', { day: formatDayInSentence(lastDose.dueAtMs, now), time: formatTime(lastDose.dueAtMs) })
}
