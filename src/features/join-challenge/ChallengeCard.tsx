import { useMutation } from '@tanstack/react-query'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Check from 'lucide-react-native/icons/check'
import Footprints from 'lucide-react-native/icons/footprints'
import Trophy from 'lucide-react-native/icons/trophy'
import { useTranslation } from 'react-i18next'

import { type Challenge, COMMUNITY_QUERY_KEY, getChallengeTitle } from '@/entities/community'
import { i18n } from '@/shared/i18n'
import { formatDayInSentence, formatNumber } from '@/shared/lib'
import { useNow, useServices } from '@/shared/services'
import { Badge, Button, Card, ErrorNotice, type IconAppearance, IconTile, ProgressBar, RowContent } from '@/shared/ui'

const METRIC_APPEARANCES: Record<Challenge['metric'], IconAppearance> = {
  steps: { icon: Footprints, tone: 'teal' },
  step_goal_days: { icon: CalendarCheck, tone: 'violet' },
}

function describeProgress({ metric, isJoined, isWeekly, progress, target }: Challenge): string {
  if (isWeekly) {
    return isJoined
      ? i18n.t('community.challenge.soFar', { progress: formatNumber(progress) })
      : i18n.t('community.challenge.weeklySpan')
  }
  const goal = i18n.t(`community.challenge.targets.${metric}`, { count: target, target: formatNumber(target) })
  return isJoined ? i18n.t('community.challenge.progress', { progress: formatNumber(progress), goal }) : goal
}

function describeTiming({ startsAt, daysLeft }: Challenge, now: Date): string {
  if (now < new Date(startsAt)) {
    return i18n.t('community.challenge.starts', { day: formatDayInSentence(startsAt, now) })
  }
  return daysLeft === 0
    ? i18n.t('community.challenge.ended')
    : i18n.t('community.challenge.daysLeft', { count: daysLeft })
}

export function ChallengeCard({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const now = useNow()
  const joinChallenge = useMutation({
    mutationFn: () => api.POST('/challenges/{challenge_id}/join', { params: { path: { challenge_id: challenge.id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
  })
  const title = getChallengeTitle(challenge)

  return (
    <Card>
      <RowContent
        leading={<IconTile {...METRIC_APPEARANCES[challenge.metric]} />}
        title={title}
        subtitle={`${describeProgress(challenge)} · ${describeTiming(challenge, now)}`}
        trailing={
          challenge.completed ? (
            <Badge tone="green" icon={Check} label={t('community.challenge.completed')} />
          ) : (
            <Badge tone="amber" icon={Trophy} label={`+${challenge.points}`} />
          )
        }
      />
      <ErrorNotice error={joinChallenge.error} />
      {challenge.isJoined ? (
        <ProgressBar fraction={challenge.completed ? 1 : challenge.progress / challenge.target} />
      ) : (
        <Button
          variant="tonal"
          size="small"
          label={t('community.challenge.join')}
          accessibilityLabel={t('community.challenge.joinNamed', { title })}
          requiresNetwork
          isPending={joinChallenge.isPending}
          onPress={joinChallenge.mutate}
        />
      )}
    </Card>
  )
}
