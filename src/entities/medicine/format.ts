import { i18n } from '@/shared/i18n'

import type { Dose } from './doses'
import { ALL_WEEKDAYS, type FoodTiming, getCurrentSchedules, type Medicine } from './medicine'
import { formatQuantity } from './quantity'
import { sortByTime } from './time'

/** "a, b and c" */
export function formatList(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : i18n.t('schedule.listEnd', { items: items.slice(0, -1).join(', '), last: items.at(-1) })
}

/** "Daily", "Sundays" or "Mon, Wed, Fri" */
export function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === ALL_WEEKDAYS.length) {
    return i18n.t('schedule.daily')
  }
  const names = i18n.t(weekdays.length === 1 ? 'schedule.everyWeekday' : 'time.weekdays', { returnObjects: true })
  return names.filter((_, index) => weekdays.includes(index + 1)).join(', ')
}

/** Turns "1 tablet" into "1 tablet, after food". */
export function appendFoodTiming(text: string, foodTiming: FoodTiming): string {
  return foodTiming === 'any' ? text : `${text}, ${i18n.t(`schedule.foodTimings.${foodTiming}`).toLowerCase()}`
}

export function describeDose({ quantity, unit, foodTiming }: Dose): string {
  return appendFoodTiming(formatQuantity(quantity, unit), foodTiming)
}

/** Returns the current schedules' doses of one day, earliest first. */
export function listDailyDoses(medicine: Medicine): { time: string; quantity: number }[] {
  return sortByTime(
    getCurrentSchedules(medicine).flatMap(({ times, dose }) => times.map(time => ({ time, quantity: dose }))),
  )
}

/** "1 tablet, after food · Daily", or "When needed". */
export function describeDosage(medicine: Medicine): string {
  const schedules = getCurrentSchedules(medicine)
  const [firstSchedule] = schedules
  if (firstSchedule === undefined) {
    return i18n.t('schedule.whenNeeded')
  }
  const quantities = formatList(schedules.map(({ dose, unit }) => formatQuantity(dose, unit)))
  return `${appendFoodTiming(quantities, firstSchedule.foodTiming)} · ${formatWeekdays(firstSchedule.weekdays)}`
}

/** "5 tablets left", or "Not counted" */
export function describeStock({ pillsLeft, unit }: Medicine): string {
  return pillsLeft === null
    ? i18n.t('refill.stockNotCounted')
    : i18n.t('medicine.stockLeft', { stock: formatQuantity(pillsLeft, unit) })
}
