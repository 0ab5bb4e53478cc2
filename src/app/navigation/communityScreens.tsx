import { CheersScreen } from '@/screens/Cheers'
import { CommunityProfileScreen } from '@/screens/CommunityProfile'
import { PointsScreen } from '@/screens/Points'

import { Stack } from './Stack'

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="CommunityProfile" component={CommunityProfileScreen} />
    <Stack.Screen name="Points" component={PointsScreen} />
    <Stack.Screen name="Cheers" component={CheersScreen} />
  </Stack.Group>
)
