import Languages from 'lucide-react-native/icons/languages'
import LogOut from 'lucide-react-native/icons/log-out'
import MapPin from 'lucide-react-native/icons/map-pin'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { useAddressesQuery } from '@/entities/address'
import { MAX_MEMBERS, useMembersQuery } from '@/entities/member'
import { DeleteAccountSheet } from '@/features/delete-account'
import { SignOutSheet } from '@/features/sign-out'
import { LANGUAGE_NAMES, LANGUAGES } from '@/shared/i18n'
import { useDisclosure } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { APPEARANCES, usePreferences } from '@/shared/preferences'
import { useServices } from '@/shared/services'
import { Disclaimer, ListCard, Screen, StackHeader, Text } from '@/shared/ui'

import { NotificationsRow } from './NotificationsRow'
import { PreferenceRow } from './PreferenceRow'
import { ProfileCard } from './ProfileCard'
import { SettingsRow } from './SettingsRow'
import { UnsentDosesWarning } from './UnsentDosesWarning'

export function SettingsScreen({ navigation }: RootStackScreenProps<'Settings'>) {
  const { t } = useTranslation()
  const { device, stores } = useServices()
  const preferences = usePreferences()
  const members = useMembersQuery().data
  const addresses = useAddressesQuery().data
  const signOutSheet = useDisclosure()
  const deleteAccountSheet = useDisclosure()

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ProfileCard />
      <ListCard>
        <SettingsRow
          icon={Users}
          tone="amber"
          title={t('member.family')}
          valueText={members && t('common.countOfTotal', { count: members.length, total: MAX_MEMBERS })}
          onPress={() => navigation.navigate('Family')}
        />
        <SettingsRow
          icon={MapPin}
          tone="blue"
          title={t('address.listTitle')}
          valueText={addresses?.length.toString()}
          onPress={() => navigation.navigate('Addresses')}
        />
      </ListCard>
      <ListCard>
        <NotificationsRow />
        <PreferenceRow
          icon={SunMoon}
          tone="teal"
          title={t('settings.appearance')}
          options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={preferences.appearance}
          onChange={appearance => stores.preferences.setState({ appearance })}
        />
        <PreferenceRow
          icon={Languages}
          tone="rose"
          title={t('settings.language')}
          options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={preferences.language}
          onChange={language => stores.preferences.setState({ language })}
        />
      </ListCard>
      <ListCard>
        <SettingsRow
          icon={ShieldCheck}
          tone="green"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow icon={LogOut} tone="blue" title={t('settings.signOut')} onPress={signOutSheet.open} />
        <SettingsRow icon={Trash} tone="red" title={t('settings.deleteAccount')} onPress={deleteAccountSheet.open} />
      </ListCard>
      <Disclaimer />
      <Text variant="caption" color="secondaryText" align="center">
        {t('settings.version', { version: device.appVersion })}
      </Text>
      <SignOutSheet disclosure={signOutSheet} warning={<UnsentDosesWarning />} />
      <DeleteAccountSheet disclosure={deleteAccountSheet} />
    </Screen>
  )
}
