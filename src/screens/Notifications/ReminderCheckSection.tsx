import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import BatteryMedium from 'lucide-react-native/icons/battery-medium'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'

import {
  useGrantPermissionMutation,
  useNotificationPermissionsQuery,
  useReminderStatus,
  useTestReminderMutation,
} from '@/features/sync-reminders'
import type { NotificationPermissions } from '@/shared/device'
import { formatDayInSentence, listKeys } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Badge, Button, IconTile, ListCard, ListRow, Notice, QueryBoundary, Section, TextButton } from '@/shared/ui'

const PERMISSION_ICONS = { notifications: Bell, exactAlarms: AlarmClock, unrestrictedBattery: BatteryMedium }

function CoverageNotice({ canNotify, onRetry }: { canNotify: boolean; onRetry(): void }) {
  const { t } = useTranslation()
  const now = useNow()
  const coveredUntilMs = useReminderStatus('coveredUntilMs')
  const hasSyncFailed = useReminderStatus('hasSyncFailed')

  if (!canNotify || hasSyncFailed) {
    return (
      <Notice
        icon={BellOff}
        tone="red"
        title={t('reminder.blockedTitle')}
        message={canNotify ? t('reminder.problems.syncFailed') : undefined}
        action={canNotify && <TextButton color="red" label={t('common.retry')} onPress={onRetry} />}
      />
    )
  }
  if (coveredUntilMs === null) {
    return <Notice icon={Bell} tone="blue" title={t('reminder.noneSetTitle')} message={t('reminder.noneSetMessage')} />
  }
  return (
    <Notice
      icon={CalendarCheck}
      tone="green"
      title={t('reminder.setUntilTitle', { day: formatDayInSentence(coveredUntilMs, now) })}
      message={t('reminder.setUntilMessage')}
    />
  )
}

function PermissionRow({ permission, isGranted }: { permission: keyof NotificationPermissions; isGranted: boolean }) {
  const { t } = useTranslation()
  const grantPermission = useGrantPermissionMutation()
  const title = t(`reminder.permissions.${permission}`)

  return (
    <ListRow
      title={title}
      subtitle={t(`reminder.${isGranted ? 'granted' : 'problems'}.${permission}`)}
      leading={<IconTile icon={PERMISSION_ICONS[permission]} tone={isGranted ? 'green' : 'amber'} />}
      action={
        isGranted ? (
          <Badge icon={Check} tone="green" label={t('reminder.ok')} />
        ) : (
          <Button
            size="small"
            label={t('reminder.fix')}
            accessibilityLabel={t('reminder.fixNamed', { name: title })}
            isPending={grantPermission.isPending}
            onPress={() => grantPermission.mutate(permission)}
          />
        )
      }
    />
  )
}

export function ReminderCheckSection() {
  const { t } = useTranslation()
  const permissionsQuery = useNotificationPermissionsQuery()
  const sendTestReminder = useTestReminderMutation()

  return (
    <Section title={t('reminder.check')}>
      <QueryBoundary isCompact query={permissionsQuery}>
        {permissions => (
          <>
            {/* Reading the permissions also starts a scheduling pass. */}
            <CoverageNotice canNotify={permissions.notifications} onRetry={permissionsQuery.refetch} />
            <ListCard>
              {listKeys(PERMISSION_ICONS).map(permission => {
                const isGranted = permissions[permission]
                return (
                  isGranted !== null && <PermissionRow key={permission} permission={permission} isGranted={isGranted} />
                )
              })}
            </ListCard>
            <Button
              variant="tonal"
              icon={Bell}
              label={t('reminder.sendTest')}
              isDisabled={!permissions.notifications}
              isPending={sendTestReminder.isPending}
              onPress={sendTestReminder.mutate}
            />
          </>
        )}
      </QueryBoundary>
    </Section>
  )
}
