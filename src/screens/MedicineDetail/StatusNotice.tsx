import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Pause from 'lucide-react-native/icons/pause'
import { useTranslation } from 'react-i18next'

import { getCurrentSchedules, getMedicineStatus, type Medicine } from '@/entities/medicine'
import { StartsTomorrowNotice } from '@/features/edit-medicine'
import { getIstDate } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Notice } from '@/shared/ui'

export function StatusNotice({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const now = useNow()
  const status = getMedicineStatus(medicine, now)

  if (status === 'paused') {
    return <Notice icon={Pause} tone="blue" title={t('medicine.paused')} message={t('medicine.pausedMessage')} />
  }
  if (status === 'finished') {
    return (
      <Notice
        icon={CalendarCheck}
        tone="green"
        title={t('medicine.finished')}
        message={t('medicine.finishedMessage')}
      />
    )
  }
  const isDeferred = getCurrentSchedules(medicine).some(
    ({ effectiveFrom }) => getIstDate(effectiveFrom) > getIstDate(now),
  )
  return isDeferred && <StartsTomorrowNotice />
}
