import type { Schemas } from '@/shared/api'
import { i18n } from '@/shared/i18n'
import { formatNumber } from '@/shared/lib'

import type { Tier } from './queries'

/** "Active tier" */
export function formatTier(tier: Tier): string {
  return i18n.t('community.tierName', { tier: i18n.t(`community.tiers.${tier}`) })
}

/** A weekly challenge's title is translated. One that staff created is shown as they typed it. */
export function getChallengeTitle({ title, target, isWeekly }: Schemas['ChallengeSummary']): string {
  return isWeekly ? i18n.t('community.challenge.weeklyTitle', { steps: formatNumber(target) }) : title
}
