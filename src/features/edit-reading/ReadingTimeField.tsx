import { useTranslation } from 'react-i18next'

import { combineIst, formatDay, formatTime, getIstClockTime, getIstDate, useDisclosure } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Column, DateField, DateTimePicker, FieldError, Grid, PickerField } from '@/shared/ui'

interface ReadingTimeFieldProps {
  value: Date
  error: string | undefined
  onChange(value: Date): void
}

export function ReadingTimeField({ value, error, onChange }: ReadingTimeFieldProps) {
  const { t } = useTranslation()
  const now = useNow()
  const timePicker = useDisclosure()
  const date = getIstDate(value)

  return (
    <Column gap="xs">
      <Grid columnCount={2}>
        <DateField
          label={t('health.form.date')}
          value={date}
          initialDate={date}
          maximumDate={getIstDate(now)}
          formatValue={shownDate => formatDay(shownDate, now)}
          onChange={newDate => onChange(combineIst(newDate, getIstClockTime(value)))}
        />
        <PickerField label={t('health.form.time')} valueText={formatTime(value)} onPress={timePicker.open} />
      </Grid>
      <FieldError message={error} />
      <DateTimePicker
        disclosure={timePicker}
        mode="time"
        title={t('health.form.time')}
        value={value}
        onConfirm={time => onChange(combineIst(date, getIstClockTime(time)))}
      />
    </Column>
  )
}
