import Share2 from 'lucide-react-native/icons/share-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DEFAULT_DAY_COUNT, MetricSelect, useSelectedMetric, useSelectMetric } from '@/entities/health-sample'
import { MemberMenu, useSelectedMemberQuery } from '@/entities/member'
import { useRootNavigation } from '@/shared/navigation'
import { Chip, Icon, ListToolbar, QueryBoundary, ScreenFrame, TabHeader } from '@/shared/ui'

import { Overview } from './Overview'
import { ReadingTimeline } from './ReadingTimeline'

export function HealthScreen() {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const memberQuery = useSelectedMemberQuery()
  const metric = useSelectedMetric()
  const selectMetric = useSelectMetric()
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT)

  return (
    <ScreenFrame
      header={
        <TabHeader title={t('home.tabs.Health')}>
          <MemberMenu />
          <Chip
            label={t('healthExport.action')}
            leading={<Icon icon={Share2} size={16} />}
            onPress={() => navigate('HealthExport', { dayCount })}
          />
        </TabHeader>
      }
    >
      <ListToolbar>
        <MetricSelect value={metric} onChange={selectMetric} />
      </ListToolbar>
      <QueryBoundary query={memberQuery}>
        {member => (
          <ReadingTimeline
            key={member.id}
            memberId={member.id}
            metric={metric}
            renderHeader={showDay => (
              <Overview
                member={member}
                metric={metric}
                dayCount={dayCount}
                onDayCountChange={setDayCount}
                onShowReadings={showDay}
              />
            )}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  )
}
