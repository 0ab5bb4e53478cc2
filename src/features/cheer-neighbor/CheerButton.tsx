import { useMutation } from '@tanstack/react-query'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import { useTranslation } from 'react-i18next'

import { COMMUNITY_QUERY_KEY, type Neighbor, useCommunityProfileQuery } from '@/entities/community'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { Button, showErrorToast, showToast } from '@/shared/ui'

export function CheerButton({ neighbor }: { neighbor: Neighbor }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const { navigate } = useRootNavigation()
  const profile = useCommunityProfileQuery().data
  const sendCheer = useMutation({
    mutationFn: () => api.POST('/cheers', { body: { toUserId: neighbor.userId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
    onError: error => {
      showErrorToast(error)
      // The neighbor may have left, or been cheered from another phone.
      queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY })
    },
  })
  const { displayName: name, isCheeredToday } = neighbor

  function handlePress() {
    if (isCheeredToday) {
      showToast(t('community.cheer.againTomorrow', { name }))
    } else if (profile?.displayName === null) {
      navigate('CommunityProfile')
    } else {
      sendCheer.mutate()
    }
  }

  return (
    <Button
      size="small"
      variant={isCheeredToday ? 'primary' : 'tonal'}
      icon={PartyPopper}
      label={t(isCheeredToday ? 'community.cheer.sent' : 'community.cheer.send')}
      accessibilityLabel={t(isCheeredToday ? 'community.cheer.sentTo' : 'community.cheer.sendTo', { name })}
      requiresNetwork={!isCheeredToday}
      isPending={sendCheer.isPending}
      onPress={handlePress}
    />
  )
}
