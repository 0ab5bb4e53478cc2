import { useTranslation } from 'react-i18next'

import {
  addDays,
  combineIst,
  countDaysBetween,
  formatDay,
  formatDayAndMonth,
  getIstDate,
  useDisclosure,
} from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Button, Column, DateField, DateTimePicker, PickerField, Row, SelectSheet } from '@/shared/ui'

import { useFormField } from './useFormField'

const COMMON_DURATIONS_DAYS = [3, 5, 7, 10, 15, 30]

export function CourseDateFields() {
  const { t } = useTranslation()
  const now = useNow()
  const startDate = useFormField('startDate')
  const endDate = useFormField('endDate')
  const durationSheet = useDisclosure()
  const endDatePicker = useDisclosure()
  const today = getIstDate(now)
  const firstRemainingDate = startDate.value > today ? startDate.value : today
  const endDateOptions = [null, ...COMMON_DURATIONS_DAYS.map(dayCount => addDays(firstRemainingDate, dayCount - 1))]

  function formatEndDate(date: string | null): string {
    if (date === null) {
      return t('schedule.noEndDate')
    }
    const count = countDaysBetween(startDate.value, date) + 1
    return count > 0 ? `${formatDayAndMonth(date)} · ${t('schedule.dayCount', { count })}` : formatDayAndMonth(date)
  }

  function openEndDatePicker() {
    durationSheet.close()
    endDatePicker.open()
  }

  return (
    <Row align="flex-start">
      <Column flex={1}>
        <DateField
          label={t('schedule.starts')}
          value={startDate.value}
          initialDate={startDate.value}
          formatValue={date => formatDay(date, now)}
          onChange={startDate.setValue}
        />
      </Column>
      <Column flex={1}>
        <PickerField
          label={t('schedule.ends')}
          valueText={formatEndDate(endDate.value)}
          error={endDate.error}
          onPress={durationSheet.open}
        />
        <SelectSheet
          disclosure={durationSheet}
          title={t('schedule.lastDay')}
          options={endDateOptions.map(value => ({ value, label: formatEndDate(value) }))}
          value={endDate.value}
          onChange={endDate.setValue}
        >
          <Button variant="tonal" label={t('schedule.pickDate')} onPress={openEndDatePicker} />
        </SelectSheet>
        <DateTimePicker
          disclosure={endDatePicker}
          mode="date"
          title={t('schedule.lastDay')}
          value={combineIst(endDate.value ?? startDate.value, '12:00')}
          minimumDate={combineIst(startDate.value)}
          onConfirm={date => endDate.setValue(getIstDate(date))}
        />
      </Column>
    </Row>
  )
}
