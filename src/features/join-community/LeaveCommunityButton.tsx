import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { COMMUNITY_QUERY_KEY } from '@/entities/community'
import { useServices } from '@/shared/services'
import { DestructiveButton, showToast } from '@/shared/ui'

export function LeaveCommunityButton({ onLeft }: { onLeft(): void }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const leaveCommunity = useMutation({
    mutationFn: () => api.DELETE('/community/profile'),
    onSuccess: () => {
      showToast(t('community.leave.done'))
      onLeft()
      queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY })
    },
  })

  return (
    <DestructiveButton
      label={t('community.leave.action')}
      title={t('community.leave.title')}
      message={t('community.leave.message')}
      confirmLabel={t('community.leave.confirm')}
      mutation={leaveCommunity}
    />
  )
}
