import { useMemo } from 'react'

import { addDays, getIstDate } from '@/shared/lib'
import { useNow } from '@/shared/services'

import { CORRECTION_WINDOW_DAYS, type Dose, listDoses } from './doses'
import type { Medicine } from './medicine'
import { useOutboxEntries } from './outbox'
import { getDayRange, type TimeRange } from './time'

export function useDoses(medicines: Medicine[] | undefined, { startMs, endMs }: TimeRange): Dose[] {
  const outboxEntries = useOutboxEntries()
  const nowMs = useNow().getTime()
  return useMemo(
    () => listDoses({ medicines: medicines ?? [], outboxEntries, range: { startMs, endMs }, nowMs }),
    [medicines, outboxEntries, startMs, endMs, nowMs],
  )
}

/** Returns the taken doses of `medicine` that can still be corrected, latest first. */
export function useRecentlyTakenDoses(medicine: Medicine): Dose[] {
  const now = useNow()
  const range = getDayRange(addDays(now, -CORRECTION_WINDOW_DAYS), getIstDate(now))
  return useDoses([medicine], range)
    .filter(dose => dose.status === 'taken')
    .reverse()
}
