import Clock from 'lucide-react-native/icons/clock'
import Sprout from 'lucide-react-native/icons/sprout'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccountQuery } from '@/entities/account'
import { type LeaderboardScope, useChallengesQuery, useLeaderboardQuery } from '@/entities/community'
import { ChallengeCard } from '@/features/join-challenge'
import { Chip, EmptyCard, IconLabel, ListCard, QueryBoundary, Row } from '@/shared/ui'

import { LeaderboardRow } from './LeaderboardRow'

export function Leaderboard() {
  const { t } = useTranslation()
  const [scope, setScope] = useState<LeaderboardScope>('neighborhood')
  const city = useAccountQuery().data?.profile?.city ?? ''
  const leaderboardQuery = useLeaderboardQuery(scope)
  const weeklyChallenge = useChallengesQuery().data?.find(({ isWeekly, daysLeft }) => isWeekly && daysLeft > 0)
  const showCityAction = { label: t('community.leaderboard.showCity', { city }), onPress: () => setScope('city') }

  return (
    <>
      <Row wrap justify="space-between">
        <Row wrap role="radiogroup">
          <Chip
            label={t('community.leaderboard.neighborhood')}
            isSelected={scope === 'neighborhood'}
            onPress={() => setScope('neighborhood')}
          />
          <Chip label={city} isSelected={scope === 'city'} onPress={() => setScope('city')} />
        </Row>
        <IconLabel icon={Clock} label={t('community.leaderboard.resets')} />
      </Row>
      <QueryBoundary query={leaderboardQuery}>
        {rows => (
          <>
            <ListCard>
              {rows.map(row => (
                <LeaderboardRow key={row.userId} row={row} />
              ))}
            </ListCard>
            {rows.length === 1 && (
              <EmptyCard
                icon={Sprout}
                tone="green"
                title={t('community.leaderboard.aloneTitle')}
                message={t('community.leaderboard.aloneMessage')}
                action={scope === 'neighborhood' ? showCityAction : undefined}
              />
            )}
          </>
        )}
      </QueryBoundary>
      {weeklyChallenge && <ChallengeCard challenge={weeklyChallenge} />}
    </>
  )
}
