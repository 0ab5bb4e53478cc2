import type { InfiniteData } from '@tanstack/react-query'

import type { Page } from '@/shared/api'
import { getIstDate } from '@/shared/lib'

import type { HealthReading } from './metrics'

/** The readings of one day within one page, so that a list item stays small however many readings a day has. */
export interface ReadingGroup {
  id: string
  day: string
  isFirstOfDay: boolean
  readings: HealthReading[]
}

export function groupReadings({ pages }: InfiniteData<Page<HealthReading>>): ReadingGroup[] {
  const groups: ReadingGroup[] = []
  for (const page of pages) {
    for (const [index, reading] of page.items.entries()) {
      const day = getIstDate(reading.at)
      const lastGroup = groups.at(-1)
      if (index > 0 && lastGroup?.day === day) {
        lastGroup.readings.push(reading)
      } else {
        groups.push({ id: String(reading.id), day, isFirstOfDay: lastGroup?.day !== day, readings: [reading] })
      }
    }
  }
  return groups
}
