import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { type Address, AddressIcon, AddressRow, formatAddress, useAddressesQuery } from '@/entities/address'
import { useDisclosure } from '@/shared/lib'
import { Button, ListRow, SelectSheet, TextButton } from '@/shared/ui'

interface CollectionAddressRowProps {
  address: Address | undefined
  onChange(addressId: string): void
  onAdd(): void
}

export function CollectionAddressRow({ address, onChange, onAdd }: CollectionAddressRowProps) {
  const { t } = useTranslation()
  const { data: addresses = [] } = useAddressesQuery()
  const sheet = useDisclosure()

  function addAddress() {
    sheet.close()
    onAdd()
  }

  if (address === undefined) {
    return (
      <ListRow
        leading={<AddressIcon />}
        title={t('address.add')}
        subtitle={t('booking.addressTitle')}
        onPress={addAddress}
      />
    )
  }
  const options = addresses.map(savedAddress => ({
    value: savedAddress.id,
    label: savedAddress.label,
    description: formatAddress(savedAddress),
    leading: <AddressIcon />,
  }))
  return (
    <>
      <AddressRow
        address={address}
        action={
          <TextButton label={t('common.change')} accessibilityLabel={t('booking.changeAddress')} onPress={sheet.open} />
        }
      />
      <SelectSheet
        disclosure={sheet}
        title={t('booking.addressTitle')}
        options={options}
        value={address.id}
        onChange={onChange}
      >
        <Button variant="tonal" icon={Plus} label={t('address.add')} requiresNetwork onPress={addAddress} />
      </SelectSheet>
    </>
  )
}
