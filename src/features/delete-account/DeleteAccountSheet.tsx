import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { Disclosure } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { ConfirmSheet, showToast } from '@/shared/ui'

export function DeleteAccountSheet({ disclosure }: { disclosure: Disclosure }) {
  const { t } = useTranslation()
  const { api, auth } = useServices()
  const deleteAccount = useMutation({
    mutationFn: () => api.DELETE('/me'),
    onSuccess: async () => {
      showToast(t('settings.accountDeleted'))
      await auth.signOut()
    },
  })

  return (
    <ConfirmSheet
      disclosure={disclosure}
      title={t('settings.deleteAccountTitle')}
      message={t('settings.deleteAccountMessage')}
      confirmLabel={t('settings.deleteAccountConfirm')}
      mutation={deleteAccount}
      onConfirm={deleteAccount.mutate}
    />
  )
}
