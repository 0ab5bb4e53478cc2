import type { ErrorCode } from '@/shared/api'

import { accountRefusals } from './account'
import { bookingRefusals } from './booking'
import { communityRefusals } from './community'
import { healthRefusals } from './health'
import { medicineRefusals } from './medicine'
import { nearbyRefusals } from './nearby'

export const refusals: Record<ErrorCode, string> = {
  ...accountRefusals,
  ...bookingRefusals,
  ...communityRefusals,
  ...healthRefusals,
  ...medicineRefusals,
  ...nearbyRefusals,
}
