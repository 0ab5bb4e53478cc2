import { useTranslation } from 'react-i18next'

import { useMembersQuery } from '@/entities/member'
import { MemberRemindersRow, ShowNamesRow } from '@/features/sync-reminders'
import { ListCard, QueryBoundary, Screen, Section, StackHeader } from '@/shared/ui'

import { ReminderCheckSection } from './ReminderCheckSection'

export function NotificationsScreen() {
  const { t } = useTranslation()
  const membersQuery = useMembersQuery()

  return (
    <Screen header={<StackHeader title={t('settings.notifications')} />}>
      <ReminderCheckSection />
      <Section title={t('reminder.privacy')}>
        <ListCard>
          <ShowNamesRow />
        </ListCard>
      </Section>
      <Section title={t('reminder.members')}>
        <QueryBoundary isCompact query={membersQuery}>
          {members => (
            <ListCard>
              {members.map(member => (
                <MemberRemindersRow key={member.id} member={member} />
              ))}
            </ListCard>
          )}
        </QueryBoundary>
      </Section>
    </Screen>
  )
}
