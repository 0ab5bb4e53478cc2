import { useTranslation } from 'react-i18next'

import { useAccountQuery } from '@/entities/account'
import { ProfileSetupScreen } from '@/screens/ProfileSetup'
import { SCREEN_MARGIN } from '@/shared/theme'
import { Column, QueryFallback, ScreenFrame, TabHeader } from '@/shared/ui'

import { accountScreens } from './accountScreens'
import { bookingScreens } from './bookingScreens'
import { communityScreens } from './communityScreens'
import { healthScreens } from './healthScreens'
import { medicineScreens } from './medicineScreens'
import { nearbyScreens } from './nearbyScreens'
import { Stack, STACK_SCREEN_OPTIONS } from './Stack'
import { TabNavigator } from './TabNavigator'

export function SignedInNavigator() {
  const { t } = useTranslation()
  const accountQuery = useAccountQuery()

  if (accountQuery.data === undefined) {
    return (
      <ScreenFrame header={<TabHeader title={t('common.appName')} />}>
        <Column flex={1} style={{ paddingHorizontal: SCREEN_MARGIN }}>
          <QueryFallback query={accountQuery} />
        </Column>
      </ScreenFrame>
    )
  }
  if (accountQuery.data.profile === null) {
    return (
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    )
  }
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {accountScreens}
      {bookingScreens}
      {medicineScreens}
      {healthScreens}
      {communityScreens}
      {nearbyScreens}
    </Stack.Navigator>
  )
}
