import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useServices } from '@/shared/services'
import { Button, ErrorNotice, Sheet, type SheetProps, Text } from '@/shared/ui'

import { ShowNamesRow } from './OptionRows'
import { PERMISSIONS_QUERY_KEY } from './permissions'

/** Explains reminders before the system prompt. It is shown once, after the first schedule is saved. */
export function PermissionSheet({ disclosure }: Pick<SheetProps, 'disclosure'>) {
  const { t } = useTranslation()
  const { device, queryClient, stores } = useServices()

  function closeSheet() {
    stores.reminderOptions.setState({ hasSeenPermissionSheet: true })
    disclosure.close()
  }

  const requestPermission = useMutation({
    mutationFn: () => device.notifications.requestPermission(),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: PERMISSIONS_QUERY_KEY })
      closeSheet()
    },
  })

  return (
    <Sheet disclosure={{ isOpen: disclosure.isOpen, close: closeSheet }} title={t('reminder.permissionTitle')}>
      <Text color="secondaryText">{t('reminder.permissionMessage')}</Text>
      <ShowNamesRow />
      <ErrorNotice error={requestPermission.error} />
      <Button label={t('reminder.allow')} isPending={requestPermission.isPending} onPress={requestPermission.mutate} />
      <Button variant="tonal" label={t('common.notNow')} onPress={closeSheet} />
    </Sheet>
  )
}
