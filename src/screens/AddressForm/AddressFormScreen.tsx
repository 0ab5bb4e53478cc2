import { useTranslation } from 'react-i18next'

import { useAccountQuery } from '@/entities/account'
import { type Address, useAddressesQuery } from '@/entities/address'
import { AddressForm } from '@/features/edit-address'
import type { RootStackScreenProps } from '@/shared/navigation'
import { combineQueries, QueryScreen, showToast } from '@/shared/ui'

export function AddressFormScreen({ route, navigation }: RootStackScreenProps<'AddressForm'>) {
  const { t } = useTranslation()
  const formQuery = combineQueries(useAccountQuery(), useAddressesQuery())

  function handleSaved(address: Address) {
    if (route.params?.returnTo) {
      navigation.popTo(route.params.returnTo, { addressId: address.id }, { merge: true })
    } else {
      showToast(t('common.saved'))
      navigation.goBack()
    }
  }

  return (
    <QueryScreen query={formQuery}>
      {([account, addresses]) => (
        <AddressForm
          account={account}
          address={addresses.find(({ id }) => id === route.params?.addressId)}
          isFirstAddress={addresses.length === 0}
          onSaved={handleSaved}
        />
      )}
    </QueryScreen>
  )
}
