import { useTranslation } from 'react-i18next'

import { formatDay, formatWeekday, getIstDate, toIst } from '@/shared/lib'
import { useNow } from '@/shared/services'

import { ChoiceTile } from './ChoiceTile'
import { HorizontalStrip } from './HorizontalStrip'

interface DateStripProps {
  /** Calendar dates as YYYY-MM-DD. */
  dates: readonly string[]
  value: string | undefined
  onChange(date: string): void
}

export function DateStrip({ dates, value, onChange }: DateStripProps) {
  const { t } = useTranslation()
  const now = useNow()

  return (
    <HorizontalStrip selectedIndex={dates.findIndex(date => date === value)}>
      {dates.map(date => (
        <ChoiceTile
          key={date}
          caption={date === getIstDate(now) ? t('time.today') : formatWeekday(date)}
          label={String(toIst(date).date())}
          accessibilityLabel={formatDay(date, now)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </HorizontalStrip>
  )
}
