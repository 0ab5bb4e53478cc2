import PartyPopper from 'lucide-react-native/icons/party-popper'
import UserRoundPen from 'lucide-react-native/icons/user-round-pen'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { COMMUNITY_QUERY_KEY, type CommunityProfile, useCommunityProfileQuery } from '@/entities/community'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { spacing } from '@/shared/theme'
import {
  Chip,
  EmptyCard,
  Icon,
  IconButton,
  QueryFallback,
  Screen,
  ScreenFrame,
  SegmentedControl,
  Skeleton,
  SkeletonCards,
  TabHeader,
} from '@/shared/ui'

import { Challenges } from './Challenges'
import { Feed } from './Feed'
import { Leaderboard } from './Leaderboard'
import { PointsCard } from './PointsCard'

const SECTIONS = ['leaderboard', 'challenges', 'feed'] as const

function CommunityHeader({ profile }: { profile: CommunityProfile | undefined }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()

  return (
    <TabHeader title={t('home.tabs.Community')}>
      {profile !== undefined && profile.displayName !== null && (
        <>
          <Chip
            label={String(profile.weekCheerCount)}
            accessibilityLabel={t('community.cheer.weekCount', { count: profile.weekCheerCount })}
            leading={<Icon icon={PartyPopper} color="primary" size={16} />}
            onPress={() => navigate('Cheers')}
          />
          <View style={styles.profileButton}>
            <IconButton
              icon={UserRoundPen}
              accessibilityLabel={t('community.profile')}
              onPress={() => navigate('CommunityProfile')}
            />
          </View>
        </>
      )}
    </TabHeader>
  )
}

function CommunitySkeleton() {
  return (
    <>
      <Skeleton height={140} />
      <Skeleton height={40} />
      <SkeletonCards />
    </>
  )
}

export function CommunityScreen() {
  const { t } = useTranslation()
  const { queryClient } = useServices()
  const { navigate } = useRootNavigation()
  const profileQuery = useCommunityProfileQuery()
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('leaderboard')
  const profile = profileQuery.data
  const refetchCommunity = () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY })
  const header = <CommunityHeader profile={profile} />

  if (profile === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback query={profileQuery} skeleton={<CommunitySkeleton />} />
      </Screen>
    )
  }

  const overview = (
    <>
      <PointsCard profile={profile} onPress={() => navigate('Points')} />
      {profile.displayName === null && (
        <EmptyCard
          icon={Users}
          tone="blue"
          title={t('community.join.inviteTitle')}
          message={t('community.join.inviteMessage')}
          action={{ label: t('community.join.title'), variant: 'primary', onPress: () => navigate('CommunityProfile') }}
        />
      )}
      <SegmentedControl
        options={SECTIONS.map(value => ({ value, label: t(`community.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
    </>
  )

  if (section === 'feed') {
    return (
      <ScreenFrame header={header}>
        <Feed header={overview} onRefresh={refetchCommunity} />
      </ScreenFrame>
    )
  }
  return (
    <Screen header={header} onRefresh={refetchCommunity}>
      {overview}
      {section === 'leaderboard' ? <Leaderboard /> : <Challenges stepGoal={profile.stepGoal} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  profileButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
})
