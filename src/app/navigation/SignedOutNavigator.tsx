import { CodeEntryScreen } from '@/screens/CodeEntry'
import { PrivacyScreen } from '@/screens/Privacy'
import { SignInScreen } from '@/screens/SignIn'

import { Stack, STACK_SCREEN_OPTIONS } from './Stack'

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  )
}
