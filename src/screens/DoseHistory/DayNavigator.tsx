import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'

import { addDays, combineIst, formatDay, getIstDate, useDisclosure } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Chip, DateTimePicker, IconButton, Row } from '@/shared/ui'

export function DayNavigator({ date, onChange }: { date: string; onChange(date: string): void }) {
  const { t } = useTranslation()
  const now = useNow()
  const today = getIstDate(now)
  const picker = useDisclosure()

  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('dose.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Chip hasMenu label={formatDay(date, now)} onPress={picker.open} />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('dose.nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      <DateTimePicker
        disclosure={picker}
        mode="date"
        title={t('schedule.pickDate')}
        value={combineIst(date, '12:00')}
        maximumDate={combineIst(today, '23:59')}
        onConfirm={value => onChange(getIstDate(value))}
      />
    </Row>
  )
}
