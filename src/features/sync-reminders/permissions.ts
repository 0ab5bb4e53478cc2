import { useMutation, useQuery } from '@tanstack/react-query'

import type { NotificationPermissions } from '@/shared/device'
import { useServices } from '@/shared/services'
import { showErrorToast } from '@/shared/ui'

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
