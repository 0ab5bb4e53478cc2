import { useMemo } from 'react'

import { useNow } from '@/shared/services'

import { type Dose, listDoses } from './doses'
import type { Medicine } from './medicine'
import { useOutboxEntries } from './outbox'
import type { TimeRange } from './time'

export function useDoses(medicines: Medicine[] | undefined, { startMs, endMs }: TimeRange): Dose[] {
  const outboxEntries = useOutboxEntries()
  const nowMs = useNow().getTime()
  return useMemo(
    () => listDoses({ medicines: medicines ?? [], outboxEntries, range: { startMs, endMs }, nowMs }),
    [medicines, outboxEntries, startMs, endMs, nowMs],
  )
}
