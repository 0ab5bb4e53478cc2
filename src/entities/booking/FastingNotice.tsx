import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed'
import { useTranslation } from 'react-i18next'

import { formatDayInSentence, formatTime } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Notice } from '@/shared/ui'

import { type Booking, getFastingStart } from './booking'

export function FastingNotice({ slotStart, fastingHours }: Pick<Booking, 'slotStart' | 'fastingHours'>) {
  const { t } = useTranslation()
  const now = useNow()

  if (fastingHours === 0) {
    return null
  }
  const fastingStart = getFastingStart({ slotStart, fastingHours })
  return (
    <Notice
      tone="amber"
      icon={UtensilsCrossed}
      title={t('booking.fastingTitle', { hours: fastingHours })}
      message={t('booking.fastingStart', {
        time: formatTime(fastingStart),
        day: formatDayInSentence(fastingStart, now),
      })}
    />
  )
}
