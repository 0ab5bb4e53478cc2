import { i18n } from '@/shared/i18n'

import type { Provider } from './queries'

/** "Doctor · Cardiology" */
export function describeProvider({ type, specialty }: Provider): string {
  const typeName = i18n.t(`nearby.types.${type}`)
  return specialty === null ? typeName : `${typeName} · ${specialty}`
}

/** "1.2 km" */
export function formatDistance(distanceKm: number): string {
  return i18n.t('nearby.distance', { km: distanceKm.toFixed(1) })
}

/** "Every day", "Mon to Sat" or "Mon, Wed, Fri" */
export function formatOpenWeekdays(isoWeekdays: number[]): string {
  const names = i18n.t('time.weekdays', { returnObjects: true }).filter((_, index) => isoWeekdays.includes(index + 1))
  if (names.length === 7) {
    return i18n.t('nearby.everyDay')
  }
  const isRange = names.length > 2 && Math.max(...isoWeekdays) - Math.min(...isoWeekdays) === names.length - 1
  return isRange ? i18n.t('nearby.range', { start: names[0], end: names.at(-1) }) : names.join(', ')
}
