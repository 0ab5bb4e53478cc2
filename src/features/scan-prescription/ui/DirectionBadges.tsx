import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Clock from 'lucide-react-native/icons/clock'
import Utensils from 'lucide-react-native/icons/utensils'
import { useTranslation } from 'react-i18next'

import { FORM_APPEARANCES } from '@/entities/medicine'
import { Badge, Row } from '@/shared/ui'

import type { ParsedMedicine } from '../model/parsePrescription'

export function DirectionBadges({ medicine }: { medicine: ParsedMedicine }) {
  const { t } = useTranslation()
  const { form, recurrence, times, foodTiming, durationDays } = medicine

  return (
    <Row wrap gap="xs">
      {form && <Badge tone="violet" icon={FORM_APPEARANCES[form].icon} label={t(`medicine.forms.${form}`)} />}
      <Badge
        tone="blue"
        icon={Clock}
        label={
          recurrence === 'daily' ? t('scan.timesPerDay', { count: times.length }) : t(`scan.recurrences.${recurrence}`)
        }
      />
      {foodTiming && <Badge tone="green" icon={Utensils} label={t(`schedule.foodTimings.${foodTiming}`)} />}
      {durationDays !== null && (
        <Badge tone="teal" icon={CalendarDays} label={t('schedule.dayCount', { count: durationDays })} />
      )}
    </Row>
  )
}
