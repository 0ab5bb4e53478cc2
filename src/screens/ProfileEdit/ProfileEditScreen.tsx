import { useTranslation } from 'react-i18next'

import { useAccountQuery } from '@/entities/account'
import { ProfileForm } from '@/features/edit-profile'
import type { RootStackScreenProps } from '@/shared/navigation'
import { QueryScreen, showToast, StackHeader } from '@/shared/ui'

export function ProfileEditScreen({ navigation }: RootStackScreenProps<'ProfileEdit'>) {
  const { t } = useTranslation()

  function handleSaved() {
    showToast(t('common.saved'))
    navigation.goBack()
  }

  return (
    <QueryScreen query={useAccountQuery()} title={t('profile.editTitle')}>
      {({ profile }) => (
        <ProfileForm
          profile={profile}
          header={<StackHeader title={t('profile.editTitle')} />}
          submitLabel={t('common.save')}
          onSaved={handleSaved}
        />
      )}
    </QueryScreen>
  )
}
