import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'

import { listKeys } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { Button, Notice } from '@/shared/ui'

import { useNotificationPermissionsQuery } from './permissions'
import { useReminderStatus } from './stores'

/** Warns when reminders are expected but cannot fire, or may fire late. */
export function ReminderWarning() {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const permissions = useNotificationPermissionsQuery().data
  const hasSyncFailed = useReminderStatus('hasSyncFailed')
  const hasReminders = useReminderStatus('coveredUntilMs') !== null

  if (permissions === undefined || !(hasReminders || hasSyncFailed)) {
    return null
  }
  const deniedPermission = listKeys(permissions).find(name => permissions[name] === false)
  const problem = hasSyncFailed && permissions.notifications ? 'syncFailed' : deniedPermission
  if (problem === undefined) {
    return null
  }
  const isBlocking = problem === 'notifications' || problem === 'syncFailed'
  return (
    <Notice
      icon={BellOff}
      tone={isBlocking ? 'red' : 'amber'}
      title={isBlocking ? t('reminder.blockedTitle') : t('reminder.lateTitle')}
      message={t(`reminder.problems.${problem}`)}
      action={<Button size="small" label={t('reminder.fix')} onPress={() => navigate('Notifications')} />}
    />
  )
}
