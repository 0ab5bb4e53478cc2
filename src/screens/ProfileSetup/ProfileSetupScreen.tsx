import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'

import { ProfileForm } from '@/features/edit-profile'
import { SignOutSheet } from '@/features/sign-out'
import { useDisclosure } from '@/shared/lib'
import { Column, IconTile, StackHeader, Text } from '@/shared/ui'

export function ProfileSetupScreen() {
  const { t } = useTranslation()
  const signOutSheet = useDisclosure()

  const intro = (
    <>
      <IconTile icon={UserRound} tone="green" size="large" />
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('profile.setupTitle')}
        </Text>
        <Text color="secondaryText">{t('profile.subtitle')}</Text>
      </Column>
    </>
  )
  return (
    <>
      <ProfileForm
        profile={null}
        header={<StackHeader onBack={signOutSheet.open} />}
        intro={intro}
        submitLabel={t('common.continue')}
      />
      <SignOutSheet disclosure={signOutSheet} />
    </>
  )
}
