import Bell from 'lucide-react-native/icons/bell'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  ALL_WEEKDAYS,
  appendFoodTiming,
  type Dose,
  findNextDueTime,
  formatList,
  formatQuantity,
  formatWeekdays,
  getDayRange,
  type Medicine,
  useDoses,
} from '@/entities/medicine'
import { i18n } from '@/shared/i18n'
import { formatClockTime, formatDayAndMonth, formatDayInSentence, formatTime, getIstDate } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Notice } from '@/shared/ui'

import { buildSchedules, type MedicineFormValues, type ScheduleInput } from './formValues'
import { StartsTomorrowNotice } from './StartsTomorrowNotice'

/** "14 units at 8:00 am and 10 units at 8:00 pm, before food, daily, until 6 Feb" */
function describeSchedules(schedules: ScheduleInput[], { weekdays, foodTiming, endDate }: MedicineFormValues): string {
  const doses = schedules.map(({ dose, unit, times }) =>
    i18n.t('schedule.doseAtTimes', { dose: formatQuantity(dose, unit), times: formatList(times.map(formatClockTime)) }),
  )
  const days = formatWeekdays(weekdays)
  return [
    appendFoodTiming(formatList(doses), foodTiming ?? 'any'),
    weekdays.length === ALL_WEEKDAYS.length ? days.toLowerCase() : i18n.t('schedule.onDays', { days }),
    ...(endDate === null ? [] : [i18n.t('schedule.until', { date: formatDayAndMonth(endDate) })]),
  ].join(', ')
}

function serializeTimes(schedules: { times: string[] }[]): string {
  return [...new Set(schedules.flatMap(({ times }) => times))].sort().join()
}

/** Predicts the server's rule: once one of today's doses is due or logged, different times start tomorrow. */
function isChangeDeferred(newSchedules: ScheduleInput[], medicine: Medicine, todayDoses: Dose[]): boolean {
  const startedIds = todayDoses.filter(dose => dose.status !== 'upcoming').map(dose => dose.scheduleId)
  const startedRevision = medicine.schedules.filter(({ id }) => startedIds.includes(id)).at(-1)?.revision
  const startedSchedules = medicine.schedules.filter(({ revision }) => revision === startedRevision)
  return startedSchedules.length > 0 && serializeTimes(startedSchedules) !== serializeTimes(newSchedules)
}

/** Reads the form's schedule back as a sentence. `medicine` is the saved one that is being edited. */
export function ScheduleSummary({ medicine }: { medicine: Medicine | undefined }) {
  const { t } = useTranslation()
  const now = useNow()
  const values = useFormContext<MedicineFormValues>().watch()
  const today = getDayRange(getIstDate(now))
  const todayDoses = useDoses(medicine && [medicine], today)
  const schedules = buildSchedules(values)

  if (schedules.length === 0 || values.weekdays.length === 0) {
    return null
  }
  const isDeferred = medicine !== undefined && isChangeDeferred(schedules, medicine, todayDoses)
  const nextDueAtMs = findNextDueTime(
    schedules.map(schedule => ({ ...schedule, effectiveFrom: now.toISOString(), effectiveUntil: null })),
    isDeferred ? today.endMs : now.getTime() + 1,
  )

  function describeNextReminder(): string {
    if (medicine?.active === false) return t('medicine.pausedMessage')
    if (nextDueAtMs === null) return t('schedule.noUpcomingDose')
    return t('schedule.nextReminder', { day: formatDayInSentence(nextDueAtMs, now), time: formatTime(nextDueAtMs) })
  }

  return (
    <>
      {isDeferred && <StartsTomorrowNotice />}
      <Notice icon={Bell} tone="green" title={describeSchedules(schedules, values)} message={describeNextReminder()} />
    </>
  )
}
