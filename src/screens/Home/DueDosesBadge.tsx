import { useTranslation } from 'react-i18next'

import { countDoses, MINUTE_MS, MISS_DELAY_MS, useDoses, useMedicinesQuery } from '@/entities/medicine'
import { useNow } from '@/shared/services'
import { Badge } from '@/shared/ui'

export function DueDosesBadge({ memberId }: { memberId: string }) {
  const { t } = useTranslation()
  const nowMs = useNow().getTime()
  const range = { startMs: nowMs - MISS_DELAY_MS, endMs: nowMs + MINUTE_MS }
  const count = countDoses(useDoses(useMedicinesQuery(memberId).data, range), 'due')

  return count === 0 ? null : <Badge tone="amber" label={t('dose.dueCount', { count })} />
}
