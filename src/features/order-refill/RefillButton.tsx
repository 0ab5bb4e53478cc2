import { useTranslation } from 'react-i18next'

import { useSavedLocationsQuery } from '@/entities/address'
import type { Medicine } from '@/entities/medicine'
import { PharmacySheet } from '@/entities/provider'
import { useDisclosure } from '@/shared/lib'
import { Button, showErrorToast } from '@/shared/ui'

import { useCreateRefillMutation } from './mutations'
import { useRefillOffer } from './useRefillOffer'

export function RefillButton({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const { needsPharmacy } = useRefillOffer(medicine)
  const pharmacySheet = useDisclosure()
  const locationsQuery = useSavedLocationsQuery()
  const createRefill = useCreateRefillMutation(medicine.id)
  const orderRefill = (pharmacyId: string | null) => createRefill.mutate(pharmacyId, { onError: showErrorToast })

  return (
    <>
      <Button
        size="small"
        label={t('refill.refill')}
        requiresNetwork
        isPending={createRefill.isPending}
        onPress={needsPharmacy ? pharmacySheet.open : () => orderRefill(null)}
      />
      <PharmacySheet
        disclosure={pharmacySheet}
        locationsQuery={locationsQuery}
        value={undefined}
        onChange={orderRefill}
      />
    </>
  )
}
