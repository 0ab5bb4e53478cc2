import FileText from 'lucide-react-native/icons/file-text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getBookingTitle, useBookingsQuery } from '@/entities/booking'
import { getFirstName, getMemberLabel, useMembersQuery } from '@/entities/member'
import { formatFullDate } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import {
  Card,
  ChipSelect,
  EmptyState,
  IconTile,
  ListToolbar,
  PagedList,
  RowContent,
  ScreenFrame,
  StackHeader,
} from '@/shared/ui'

export function ReportsScreen({ navigation }: RootStackScreenProps<'Reports'>) {
  const { t } = useTranslation()
  const { data: members = [] } = useMembersQuery()
  const [memberId, setMemberId] = useState<string>()
  const reportsQuery = useBookingsQuery({ scope: 'reports', memberId })
  const memberOptions = [
    { value: undefined, label: t('report.everyone') },
    ...members.map(member => ({ value: member.id, label: getMemberLabel(member) })),
  ]

  return (
    <ScreenFrame header={<StackHeader title={t('report.listTitle')} />}>
      {members.length > 1 && (
        <ListToolbar>
          <ChipSelect options={memberOptions} value={memberId} onChange={setMemberId} />
        </ListToolbar>
      )}
      <PagedList
        key={memberId}
        query={reportsQuery}
        renderItem={booking => (
          <Card onPress={() => navigation.navigate('Report', { bookingId: booking.id })}>
            <RowContent
              hasChevron
              leading={<IconTile icon={FileText} tone="blue" />}
              title={getBookingTitle(booking)}
              subtitle={`${getFirstName(booking.patientName)} · ${formatFullDate(booking.sampleCollectedAt ?? booking.slotStart)}`}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={FileText}
            title={t('report.emptyTitle')}
            message={t('report.emptyMessage')}
            action={{ label: t('catalog.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Tests' }) }}
          />
        }
      />
    </ScreenFrame>
  )
}
