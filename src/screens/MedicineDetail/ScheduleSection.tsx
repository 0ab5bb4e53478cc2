import BellOff from 'lucide-react-native/icons/bell-off'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Pause from 'lucide-react-native/icons/pause'
import { useTranslation } from 'react-i18next'

import {
  formatQuantity,
  formatWeekdays,
  getCurrentSchedules,
  getMedicineStatus,
  getTimeAppearance,
  listDailyDoses,
  type Medicine,
  type Schedule,
} from '@/entities/medicine'
import { formatClockTime, formatDayInSentence, getIstDate } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { IconTile, ListCard, ListRow, Notice, Section, Text } from '@/shared/ui'

function StatusNotice({ medicine, schedule }: { medicine: Medicine; schedule: Schedule | undefined }) {
  const { t } = useTranslation()
  const now = useNow()
  const status = getMedicineStatus(medicine, now)

  if (status === 'paused') {
    return <Notice icon={Pause} tone="blue" title={t('medicine.paused')} message={t('medicine.pausedMessage')} />
  }
  if (status === 'finished') {
    return (
      <Notice
        icon={CalendarCheck}
        tone="green"
        title={t('medicine.finished')}
        message={t('medicine.finishedMessage')}
      />
    )
  }
  if (schedule === undefined) {
    return <Notice icon={BellOff} tone="blue" title={t('schedule.whenNeededMessage')} />
  }
  return (
    getIstDate(schedule.effectiveFrom) > getIstDate(now) && (
      <Notice
        icon={CalendarClock}
        tone="amber"
        title={t('schedule.startsTomorrowTitle')}
        message={t('schedule.startsTomorrowMessage')}
      />
    )
  )
}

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

  return (
    <Section title={t('schedule.title')}>
      <StatusNotice medicine={medicine} schedule={schedule} />
      {schedule && (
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
      )}
    </Section>
  )
}
