import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/shared/ui'

export function StartsTomorrowNotice() {
  const { t } = useTranslation()

  return (
    <Notice
      icon={CalendarClock}
      tone="amber"
      title={t('schedule.startsTomorrowTitle')}
      message={t('schedule.startsTomorrowMessage')}
    />
  )
}
