import { AddressFormScreen } from '@/screens/AddressForm'
import { AddressesScreen } from '@/screens/Addresses'
import { FamilyScreen } from '@/screens/Family'
import { MemberFormScreen } from '@/screens/MemberForm'
import { PrivacyScreen } from '@/screens/Privacy'
import { ProfileEditScreen } from '@/screens/ProfileEdit'
import { SettingsScreen } from '@/screens/Settings'

import { Stack } from './Stack'

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Family" component={FamilyScreen} />
    <Stack.Screen name="MemberForm" component={MemberFormScreen} />
    <Stack.Screen name="Addresses" component={AddressesScreen} />
    <Stack.Screen name="AddressForm" component={AddressFormScreen} />
  </Stack.Group>
)
