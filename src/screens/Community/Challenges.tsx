import Info from 'lucide-react-native/icons/info'
import { useTranslation } from 'react-i18next'

import { REASON_APPEARANCES, useChallengesQuery } from '@/entities/community'
import { ChallengeCard } from '@/features/join-challenge'
import { formatNumber } from '@/shared/lib'
import { EmptyCard, IconLabel, QueryBoundary } from '@/shared/ui'

export function Challenges({ stepGoal }: { stepGoal: number }) {
  const { t } = useTranslation()
  const challengesQuery = useChallengesQuery()

  return (
    <QueryBoundary query={challengesQuery}>
      {challenges =>
        challenges.length === 0 ? (
          <EmptyCard
            {...REASON_APPEARANCES.challenge}
            title={t('community.challenge.emptyTitle')}
            message={t('community.challenge.emptyMessage')}
          />
        ) : (
          <>
            {challenges.map(challenge => (
              <ChallengeCard key={challenge.id} challenge={challenge} />
            ))}
            <IconLabel icon={Info} label={t('community.challenge.rules', { goal: formatNumber(stepGoal) })} />
          </>
        )
      }
    </QueryBoundary>
  )
}
