import { useTranslation } from 'react-i18next'

import { CORRECTION_WINDOW_DAYS } from '@/entities/medicine'
import { addDays, combineIst, formatDay, formatTime, getIstClockTime, getIstDate, useDisclosure } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Column, DateField, DateTimePicker, PickerField, Row } from '@/shared/ui'

interface TakenAtFieldsProps {
  value: Date
  error: string | undefined
  onChange(value: Date): void
}

export function TakenAtFields({ value, error, onChange }: TakenAtFieldsProps) {
  const { t } = useTranslation()
  const now = useNow()
  const timePicker = useDisclosure()
  const date = getIstDate(value)

  return (
    <Row align="flex-start">
      <Column flex={1}>
        <DateField
          label={t('dose.day')}
          value={date}
          initialDate={date}
          minimumDate={addDays(now, -CORRECTION_WINDOW_DAYS)}
          maximumDate={getIstDate(now)}
          formatValue={day => formatDay(day, now)}
          onChange={newDate => onChange(combineIst(newDate, getIstClockTime(value)))}
        />
      </Column>
      <Column flex={1}>
        <PickerField label={t('dose.time')} valueText={formatTime(value)} error={error} onPress={timePicker.open} />
        <DateTimePicker
          disclosure={timePicker}
          mode="time"
          title={t('schedule.timeTitle')}
          value={value}
          onConfirm={time => onChange(combineIst(date, getIstClockTime(time)))}
        />
      </Column>
    </Row>
  )
}
