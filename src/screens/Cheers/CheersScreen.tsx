import PartyPopper from 'lucide-react-native/icons/party-popper'
import { useTranslation } from 'react-i18next'

import { NeighborCard, useReceivedCheersQuery } from '@/entities/community'
import { CheerButton } from '@/features/cheer-neighbor'
import type { RootStackScreenProps } from '@/shared/navigation'
import { EmptyState, PagedList, ScreenFrame, StackHeader } from '@/shared/ui'

export function CheersScreen({ navigation }: RootStackScreenProps<'Cheers'>) {
  const { t } = useTranslation()
  const cheersQuery = useReceivedCheersQuery()

  return (
    <ScreenFrame header={<StackHeader title={t('community.cheer.receivedTitle')} />}>
      <PagedList
        query={cheersQuery}
        renderItem={({ id, sender, at }) => (
          <NeighborCard
            neighbor={sender}
            icon={PartyPopper}
            activity={t('community.cheer.received')}
            at={at}
            action={<CheerButton key={id} neighbor={sender} />}
          />
        )}
        emptyState={
          <EmptyState
            icon={PartyPopper}
            title={t('community.cheer.emptyTitle')}
            message={t('community.cheer.emptyMessage')}
            action={{ label: t('community.cheer.emptyAction'), onPress: navigation.goBack }}
          />
        }
      />
    </ScreenFrame>
  )
}
