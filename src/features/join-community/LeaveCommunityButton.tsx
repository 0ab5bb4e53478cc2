import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { COMMUNITY_QUERY_KEY } from '@/entities/community'
import { useDisclosure } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { Button, ConfirmSheet, showToast } from '@/shared/ui'

export function LeaveCommunityButton({ onLeft }: { onLeft(): void }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const sheet = useDisclosure()
  const leaveCommunity = useMutation({
    mutationFn: () => api.DELETE('/community/profile'),
    onSuccess: () => {
      sheet.close()
      showToast(t('community.leave.done'))
      onLeft()
      queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY })
    },
  })

  return (
    <>
      <Button variant="dangerOutline" label={t('community.leave.action')} requiresNetwork onPress={sheet.open} />
      <ConfirmSheet
        disclosure={sheet}
        title={t('community.leave.title')}
        message={t('community.leave.message')}
        confirmLabel={t('community.leave.confirm')}
        mutation={leaveCommunity}
        onConfirm={leaveCommunity.mutate}
      />
    </>
  )
}
