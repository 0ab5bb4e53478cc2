import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useTranslation } from 'react-i18next'

import type { DoseStatus } from '@/entities/medicine'
import { Badge, type IconAppearance } from '@/shared/ui'

export const DOSE_STATUS_APPEARANCES = {
  taken: { icon: Check, tone: 'green' },
  skipped: { icon: SkipForward, tone: 'blue' },
  missed: { icon: CircleAlert, tone: 'red' },
} satisfies Partial<Record<DoseStatus, IconAppearance>>

export function DoseStatusBadge({ status }: { status: DoseStatus }) {
  const { t } = useTranslation()

  if (status === 'upcoming' || status === 'due') {
    return null
  }
  return <Badge {...DOSE_STATUS_APPEARANCES[status]} label={t(`dose.statuses.${status}`)} />
}
