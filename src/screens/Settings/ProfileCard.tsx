import { useTranslation } from 'react-i18next'

import { useAccountQuery } from '@/entities/account'
import { getFirstName } from '@/entities/member'
import { formatPhone } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { Avatar, Card, RowContent, Text } from '@/shared/ui'

export function ProfileCard() {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const account = useAccountQuery().data

  if (!account?.profile) {
    return null
  }
  return (
    <Card onPress={() => navigation.navigate('ProfileEdit')}>
      <RowContent
        leading={<Avatar name={getFirstName(account.profile.name)} tone="green" size="large" />}
        title={account.profile.name}
        subtitle={formatPhone(account.phone)}
        trailing={
          <Text weight="medium" color="primary">
            {t('common.edit')}
          </Text>
        }
      />
    </Card>
  )
}
