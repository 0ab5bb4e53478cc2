import Footprints from 'lucide-react-native/icons/footprints'
import Pill from 'lucide-react-native/icons/pill'
import Trophy from 'lucide-react-native/icons/trophy'

import type { Schemas } from '@/shared/api'
import type { IconAppearance } from '@/shared/ui'

export const REASON_APPEARANCES: Record<Schemas['PointsReason'], IconAppearance> = {
  dose_plan: { icon: Pill, tone: 'violet' },
  step_goal: { icon: Footprints, tone: 'teal' },
  challenge: { icon: Trophy, tone: 'amber' },
}
