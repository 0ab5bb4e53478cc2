import { useMutation } from '@tanstack/react-query'

import { i18n } from '@/shared/i18n'
import { useServices } from '@/shared/services'
import { showErrorToast, showToast } from '@/shared/ui'

import { getNotificationOptions } from './notificationContent'
import { TEST_NOTIFICATION_ID } from './notificationIds'

const TEST_DELAY_SECONDS = 5

export function useTestReminderMutation() {
  const { clock, notifications } = useServices().device
  return useMutation({
    async mutationFn() {
      const notification = {
        id: TEST_NOTIFICATION_ID,
        fireAtMs: clock.getNow().getTime() + TEST_DELAY_SECONDS * 1000,
        title: i18n.t('reminder.testTitle'),
        body: i18n.t('reminder.testBody'),
        hasDoseActions: false,
      }
      await notifications.schedule([notification], await getNotificationOptions(notifications))
    },
    onSuccess: () => showToast(i18n.t('reminder.testScheduled', { seconds: TEST_DELAY_SECONDS })),
    onError: showErrorToast,
  })
}
