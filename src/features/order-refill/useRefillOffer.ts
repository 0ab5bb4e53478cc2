import { useTranslation } from 'react-i18next'

import { formatQuantity, type Medicine } from '@/entities/medicine'
import { useMembersQuery } from '@/entities/member'
import { useRefillDefaultQuery } from '@/entities/refill'

/** Describes what one tap on Refill orders. `description` is undefined until the server has said. */
export function useRefillOffer(medicine: Medicine): { description?: string; needsPharmacy: boolean } {
  const { t } = useTranslation()
  const member = useMembersQuery().data?.find(({ id }) => id === medicine.memberId)
  const refillDefault = useRefillDefaultQuery(medicine.id, member?.pharmacyId ?? null).data

  if (refillDefault === undefined) {
    return { needsPharmacy: false }
  }
  const quantity = formatQuantity(refillDefault.qty, medicine.unit)
  return refillDefault.pharmacy === null
    ? { description: t('refill.offerWithoutPharmacy', { quantity }), needsPharmacy: true }
    : { description: t('refill.offer', { quantity, pharmacy: refillDefault.pharmacy.name }), needsPharmacy: false }
}
