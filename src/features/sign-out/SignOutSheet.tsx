import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Disclosure } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { Button, ErrorNotice, Sheet, Text } from '@/shared/ui'

export function SignOutSheet({ disclosure, warning }: { disclosure: Disclosure; warning?: ReactNode }) {
  const { t } = useTranslation()
  const { api, auth } = useServices()
  // This phone signs out even if the server cannot be reached: deleting the token removes its only copy.
  const signOut = useMutation({ mutationFn: () => api.POST('/auth/sign-out'), onSettled: auth.signOut })
  const signOutAll = useMutation({ mutationFn: () => api.POST('/auth/sign-out-all'), onSuccess: auth.signOut })

  return (
    <Sheet disclosure={disclosure} title={t('settings.signOutTitle')}>
      <Text color="secondaryText">{t('settings.signOutMessage')}</Text>
      {warning}
      <ErrorNotice error={signOutAll.error} onRetry={signOutAll.mutate} />
      <Button variant="danger" label={t('settings.signOut')} isPending={signOut.isPending} onPress={signOut.mutate} />
      <Button
        variant="dangerOutline"
        label={t('settings.signOutAll')}
        requiresNetwork
        isPending={signOutAll.isPending}
        onPress={signOutAll.mutate}
      />
      <Button variant="tonal" label={t('common.notNow')} onPress={disclosure.close} />
    </Sheet>
  )
}
