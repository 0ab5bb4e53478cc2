import { useTranslation } from 'react-i18next'

import type { Address } from '@/entities/address'
import { DeleteButton, showToast } from '@/shared/ui'

import { useDeleteAddressMutation } from './mutations'

export function DeleteAddressButton({ address }: { address: Address }) {
  const { t } = useTranslation()
  const deleteAddress = useDeleteAddressMutation(address.id, () => showToast(t('address.deleted')))

  return <DeleteButton name={address.label} message={t('address.deleteMessage')} mutation={deleteAddress} />
}
