import type { ReactNode } from 'react'

import { formatDayAndTime } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Avatar, Card, type IconComponent, IconLabel, Row, RowContent, Text } from '@/shared/ui'

import { formatTier } from './format'
import type { Neighbor } from './queries'

interface NeighborCardProps {
  neighbor: Neighbor
  icon: IconComponent
  /** What the neighbor did at `at`. */
  activity: string
  at: string
  action?: ReactNode
}

export function NeighborCard({ neighbor, icon, activity, at, action }: NeighborCardProps) {
  const now = useNow()

  return (
    <Card>
      <RowContent
        leading={<Avatar name={neighbor.displayName} />}
        title={neighbor.displayName}
        subtitle={formatTier(neighbor.tier)}
        trailing={action}
      />
      <Row wrap justify="space-between">
        <IconLabel icon={icon} label={activity} variant="body" color="text" />
        <Text variant="caption" color="secondaryText">
          {formatDayAndTime(at, now)}
        </Text>
      </Row>
    </Card>
  )
}
