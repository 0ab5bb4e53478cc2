import { useMutation, useQuery } from '@tanstack/react-query'

import type { NotificationPermissions } from '@/shared/device'
import { i18n } from '@/shared/i18n'
import { useServices } from '@/shared/services'
import { showErrorToast, showToast } from '@/shared/ui'

import { getNotificationOptions } from './notificationContent'
import { TEST_ID } from './notificationIds'

const TEST_DELAY_SECONDS = 5

export const PERMISSIONS_QUERY_KEY = ['notificationPermissions']

/** Reads the permissions again whenever the user returns to the app, such as from the phone's settings. */
export function useNotificationPermissionsQuery() {
  const { notifications } = useServices().device
  return useQuery({
    queryKey: PERMISSIONS_QUERY_KEY,
    queryFn: () => notifications.getPermissions(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persistence: 'none' },
  })
}

/** Shows the system prompt if it can grant the permission, and otherwise opens the permission's settings page. */
export function useGrantPermissionMutation() {
  const { device, queryClient } = useServices()
  return useMutation({
    async mutationFn(permission: keyof NotificationPermissions) {
      if (permission === 'notifications') {
        await device.notifications.requestPermission()
      }
      if (!(await device.notifications.getPermissions())[permission]) {
        await device.notifications.openSettings(permission)
      }
    },
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSIONS_QUERY_KEY }),
  })
}

export function useTestReminderMutation() {
  const { clock, notifications } = useServices().device
  return useMutation({
    async mutationFn() {
      const notification = {
        id: TEST_ID,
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
