import { useTranslation } from 'react-i18next'

import { formatQuantity, type Medicine } from '@/entities/medicine'
import { useRefillDefaultsQuery } from '@/entities/refill'

interface RefillOffer {
  qty: number
  pharmacyId: string | null
  description: string
}

/** Returns what one tap on Refill orders, or undefined until it has loaded. */
export function useRefillOffer(medicine: Medicine): RefillOffer | undefined {
  const { t } = useTranslation()
  const refillDefault = useRefillDefaultsQuery().data?.find(({ medicineId }) => medicineId === medicine.id)

  if (refillDefault === undefined) {
    return undefined
  }
  const { qty, pharmacy } = refillDefault
  const quantity = formatQuantity(qty, medicine.unit)
  const description =
    pharmacy === null
      ? t('refill.offerWithoutPharmacy', { quantity })
      : t('refill.offer', { quantity, pharmacy: pharmacy.name })
  return { qty, pharmacyId: pharmacy?.id ?? null, description }
}
