import { useTranslation } from 'react-i18next'

import { REASON_APPEARANCES, useCommunityProfileQuery, usePointsHistoryQuery } from '@/entities/community'
import { formatDay } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import {
  Badge,
  EmptyCard,
  IconTile,
  ListCard,
  ListRow,
  PagedList,
  QueryBoundary,
  ScreenFrame,
  Section,
  StackHeader,
} from '@/shared/ui'

import { PointsRules } from './PointsRules'

export function PointsScreen({ navigation }: RootStackScreenProps<'Points'>) {
  const { t } = useTranslation()
  const now = useNow()
  const profileQuery = useCommunityProfileQuery()
  const historyQuery = usePointsHistoryQuery()

  return (
    <ScreenFrame header={<StackHeader title={t('community.points.title')} />}>
      <PagedList
        query={historyQuery}
        header={
          <>
            <QueryBoundary isCompact query={profileQuery}>
              {profile => <PointsRules profile={profile} />}
            </QueryBoundary>
            <Section title={t('community.points.history')} />
          </>
        }
        renderItem={({ reason, points, day }) => (
          <ListCard>
            <ListRow
              leading={<IconTile {...REASON_APPEARANCES[reason]} size="small" />}
              title={t(`community.points.reasons.${reason}`)}
              subtitle={formatDay(day, now)}
              trailing={<Badge tone="green" label={`+${points}`} />}
            />
          </ListCard>
        )}
        emptyState={
          <EmptyCard
            {...REASON_APPEARANCES.step_goal}
            title={t('community.points.emptyTitle')}
            message={t('community.points.emptyMessage')}
            action={{
              label: t('health.stepCard.emptyTitle'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Health' }),
            }}
          />
        }
      />
    </ScreenFrame>
  )
}
