import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'

import { useNotificationPermissionsQuery } from '@/features/sync-reminders'
import { useRootNavigation } from '@/shared/navigation'

import { SettingsRow } from './SettingsRow'

export function NotificationsRow() {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const permissions = useNotificationPermissionsQuery().data

  return (
    <SettingsRow
      icon={Bell}
      tone="violet"
      title={t('settings.notifications')}
      valueText={permissions && (permissions.notifications ? t('reminder.on') : t('reminder.off'))}
      onPress={() => navigate('Notifications')}
    />
  )
}
