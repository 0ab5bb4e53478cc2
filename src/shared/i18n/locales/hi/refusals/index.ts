import type { ErrorCode } from '@/shared/api'

import { accountRefusals } from './account'
import { bookingRefusals } from './booking'

export const refusals: Record<ErrorCode, string> = {
  ...accountRefusals,
  ...bookingRefusals,
}
