import { useAccountQuery } from '@/entities/account'
import { useCommunityProfileQuery } from '@/entities/community'
import { getFirstName } from '@/entities/member'
import { CommunityProfileForm } from '@/features/join-community'
import type { RootStackScreenProps } from '@/shared/navigation'
import { combineQueries, QueryScreen } from '@/shared/ui'

export function CommunityProfileScreen({ navigation }: RootStackScreenProps<'CommunityProfile'>) {
  const formQuery = combineQueries(useCommunityProfileQuery(), useAccountQuery())

  return (
    <QueryScreen query={formQuery}>
      {([{ displayName }, account]) => (
        <CommunityProfileForm
          displayName={displayName}
          suggestedName={getFirstName(account.profile?.name ?? '')}
          onDone={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  )
}
