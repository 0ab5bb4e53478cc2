import MapPin from 'lucide-react-native/icons/map-pin'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { AddressRow, useAddressesQuery } from '@/entities/address'
import { DeleteAddressButton } from '@/features/edit-address'
import type { RootStackScreenProps } from '@/shared/navigation'
import { Button, EmptyState, ListCard, QueryBoundary, Screen, StackHeader } from '@/shared/ui'

export function AddressesScreen({ navigation }: RootStackScreenProps<'Addresses'>) {
  const { t } = useTranslation()
  const addressesQuery = useAddressesQuery()

  return (
    <Screen
      header={<StackHeader title={t('address.listTitle')} />}
      footer={
        <Button
          icon={Plus}
          label={t('address.add')}
          requiresNetwork
          onPress={() => navigation.navigate('AddressForm')}
        />
      }
      onRefresh={addressesQuery.refetch}
    >
      <QueryBoundary query={addressesQuery}>
        {addresses =>
          addresses.length === 0 ? (
            <EmptyState icon={MapPin} title={t('address.emptyTitle')} message={t('address.emptyMessage')} />
          ) : (
            <ListCard>
              {addresses.map(address => (
                <AddressRow
                  key={address.id}
                  address={address}
                  onPress={() => navigation.navigate('AddressForm', { addressId: address.id })}
                  action={<DeleteAddressButton address={address} />}
                />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
