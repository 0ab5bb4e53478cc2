import Footprints from 'lucide-react-native/icons/footprints'
import Medal from 'lucide-react-native/icons/medal'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getChallengeTitle, NeighborCard, useFeedQuery } from '@/entities/community'
import { CheerButton } from '@/features/cheer-neighbor'
import type { Schemas } from '@/shared/api'
import { i18n } from '@/shared/i18n'
import { Badge, EmptyCard, type IconComponent, PagedList } from '@/shared/ui'

function describeEntry({ tier, challenge }: Schemas['FeedEntryResponse']): { icon: IconComponent; activity: string } {
  if (tier !== null) {
    return { icon: Medal, activity: i18n.t('community.feed.tier', { tier: i18n.t(`community.tiers.${tier}`) }) }
  }
  if (challenge !== null) {
    return { icon: Trophy, activity: i18n.t('community.feed.challenge', { title: getChallengeTitle(challenge) }) }
  }
  return { icon: Footprints, activity: i18n.t('community.feed.stepGoal') }
}

export function Feed({ header, onRefresh }: { header: ReactNode; onRefresh(): Promise<void> }) {
  const { t } = useTranslation()
  const feedQuery = useFeedQuery()

  async function refetch() {
    await onRefresh()
    return feedQuery
  }

  return (
    <PagedList
      query={{ ...feedQuery, refetch }}
      header={header}
      renderItem={entry => (
        <NeighborCard
          {...describeEntry(entry)}
          neighbor={entry.author}
          at={entry.at}
          action={
            entry.isSelf ? (
              <Badge tone="green" label={t('community.you')} />
            ) : (
              <CheerButton key={entry.id} neighbor={entry.author} />
            )
          }
        />
      )}
      emptyState={
        <EmptyCard
          icon={Footprints}
          tone="teal"
          title={t('community.feed.emptyTitle')}
          message={t('community.feed.emptyMessage')}
        />
      }
    />
  )
}
