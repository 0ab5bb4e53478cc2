import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { useTranslation } from 'react-i18next'

import {
  formatQuantity,
  formatWeekdays,
  getCurrentSchedules,
  getTimeAppearance,
  listDailyDoses,
  type Medicine,
  type Schedule,
} from '@/entities/medicine'
import { formatClockTime, formatDayInSentence } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { IconTile, ListCard, ListRow, Section, Text } from '@/shared/ui'

function CourseRow({ schedule: { weekdays, startDate, endDate } }: { schedule: Schedule }) {
  const { t } = useTranslation()
  const now = useNow()
  const start = formatDayInSentence(startDate, now)

  return (
    <ListRow
      title={formatWeekdays(weekdays)}
      subtitle={
        endDate === null
          ? t('schedule.openCourse', { start })
          : t('schedule.course', { start, end: formatDayInSentence(endDate, now) })
      }
      leading={<IconTile icon={CalendarCheck} tone="teal" size="small" />}
    />
  )
}

export function ScheduleSection({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const [schedule] = getCurrentSchedules(medicine)

  if (schedule === undefined) {
    return null
  }
  return (
    <Section title={t('schedule.title')}>
      <ListCard>
        {listDailyDoses(medicine).map(({ time, quantity }) => (
          <ListRow
            key={time}
            title={formatClockTime(time)}
            leading={<IconTile {...getTimeAppearance(time)} size="small" />}
            trailing={<Text color="secondaryText">{formatQuantity(quantity, medicine.unit)}</Text>}
          />
        ))}
        <CourseRow schedule={schedule} />
      </ListCard>
    </Section>
  )
}
