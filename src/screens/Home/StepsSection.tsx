import { useTranslation } from 'react-i18next'

import { useCommunityProfileQuery } from '@/entities/community'
import {
  DEFAULT_DAY_COUNT,
  type HealthSummary,
  METRIC_APPEARANCES,
  useHealthSummaryQuery,
  useSelectMetric,
} from '@/entities/health-sample'
import type { Member } from '@/entities/member'
import { useHealthConnection } from '@/features/sync-health'
import { formatNumber, getIstDate } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { Card, Icon, IconTile, ProgressRing, QueryBoundary, RowContent, Section, Text } from '@/shared/ui'

function TodaySteps({ member, summary }: { member: Member; summary: HealthSummary }) {
  const { t } = useTranslation()
  const today = getIstDate(useNow())
  const { isConnected } = useHealthConnection()
  const stepAward = useCommunityProfileQuery().data?.awardRules.find(({ reason }) => reason === 'step_goal')
  const points = member.isSelf ? stepAward?.points : undefined
  const days = summary.metrics[0]?.days ?? []
  const steps = days.find(({ day }) => day === today)?.value ?? 0
  const goal = formatNumber(summary.stepGoal)

  if (member.isSelf && !isConnected && days.length === 0) {
    return (
      <RowContent
        leading={<IconTile {...METRIC_APPEARANCES.steps} />}
        title={t('health.stepCard.emptyTitle')}
        subtitle={points === undefined ? undefined : t('health.stepCard.emptyMessage', { goal, points })}
        trailing={
          <Text weight="medium" color="primary">
            {t('health.connect')}
          </Text>
        }
      />
    )
  }

  function describeGoal(): string {
    if (steps >= summary.stepGoal) {
      return t('health.stepCard.goalReached', { goal })
    }
    const remaining = formatNumber(summary.stepGoal - steps)
    return points === undefined
      ? t('health.stepCard.remaining', { remaining, goal })
      : t('health.stepCard.remainingForPoints', { remaining, points })
  }

  return (
    <RowContent
      hasChevron
      leading={
        <ProgressRing fraction={Math.min(steps / summary.stepGoal, 1)} diameter={52}>
          <Icon icon={METRIC_APPEARANCES.steps.icon} color="primary" />
        </ProgressRing>
      }
      title={steps === 0 ? t('health.stepCard.noSteps') : t('health.stepCard.steps', { steps: formatNumber(steps) })}
      subtitle={steps === 0 && !member.isSelf ? t('health.stepCard.manualHint') : describeGoal()}
    />
  )
}

export function StepsSection({ member }: { member: Member }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const selectMetric = useSelectMetric()
  const summaryQuery = useHealthSummaryQuery({ memberId: member.id, days: DEFAULT_DAY_COUNT, metric: 'steps' })

  function openStepChart() {
    selectMetric('steps')
    navigate('Tabs', { screen: 'Health' })
  }

  return (
    <Section title={t('health.stepCard.title')}>
      <QueryBoundary isCompact query={summaryQuery}>
        {summary => (
          <Card onPress={openStepChart}>
            <TodaySteps member={member} summary={summary} />
          </Card>
        )}
      </QueryBoundary>
    </Section>
  )
}
