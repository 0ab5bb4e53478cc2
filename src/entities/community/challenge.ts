import type { Schemas } from '@/shared/api'
import { i18n } from '@/shared/i18n'
import { formatNumber } from '@/shared/lib'

export type Challenge = Schemas['ChallengeResponse']

/** A weekly challenge's title is translated. One that staff created is shown as they typed it. */
export function getChallengeTitle({ title, target, isWeekly }: Schemas['ChallengeSummary']): string {
  return isWeekly ? i18n.t('community.challenge.weeklyTitle', { steps: formatNumber(target) }) : title
}
