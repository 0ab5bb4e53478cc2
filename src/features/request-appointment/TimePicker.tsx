import CalendarX from 'lucide-react-native/icons/calendar-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatTime, getIstDate } from '@/shared/lib'
import { ChoiceTile, DateStrip, EmptyCard, Grid } from '@/shared/ui'

interface TimePickerProps {
  slotStarts: string[]
  value: string | undefined
  onChange(slotStart: string | undefined): void
}

export function TimePicker({ slotStarts, value, onChange }: TimePickerProps) {
  const { t } = useTranslation()
  const [chosenDate, setChosenDate] = useState<string>()
  const dates = [...new Set(slotStarts.map(getIstDate))]
  const date = dates.find(candidate => candidate === chosenDate) ?? dates[0]

  function changeDate(newDate: string) {
    setChosenDate(newDate)
    onChange(undefined)
  }

  if (date === undefined) {
    return (
      <EmptyCard
        icon={CalendarX}
        tone="amber"
        title={t('appointment.noSlotsTitle')}
        message={t('appointment.noSlotsMessage')}
      />
    )
  }
  return (
    <>
      <DateStrip dates={dates} value={date} onChange={changeDate} />
      <Grid columnCount={3}>
        {slotStarts
          .filter(slotStart => getIstDate(slotStart) === date)
          .map(slotStart => (
            <ChoiceTile
              key={slotStart}
              label={formatTime(slotStart)}
              isSelected={slotStart === value}
              onPress={() => onChange(slotStart)}
            />
          ))}
      </Grid>
    </>
  )
}
