import { useTranslation } from 'react-i18next'

import { useSavedLocationsQuery } from '@/entities/address'
import type { Medicine } from '@/entities/medicine'
import { PharmacySheet } from '@/entities/provider'
import { useDisclosure } from '@/shared/lib'
import { Button, type ButtonProps, showErrorToast } from '@/shared/ui'

import { useCreateRefillMutation } from './mutations'
import { useRefillOffer } from './useRefillOffer'

interface RefillButtonProps extends Partial<Pick<ButtonProps, 'size' | 'label'>> {
  medicine: Medicine
}

export function RefillButton({ medicine, ...buttonProps }: RefillButtonProps) {
  const { t } = useTranslation()
  const offer = useRefillOffer(medicine)
  const pharmacySheet = useDisclosure()
  const locationsQuery = useSavedLocationsQuery()
  const createRefill = useCreateRefillMutation()

  function orderRefill(pharmacyId?: string) {
    // The default quantity follows the stock, so the one on screen is sent.
    createRefill.mutate({ medicineId: medicine.id, qty: offer?.qty, pharmacyId }, { onError: showErrorToast })
  }

  return (
    <>
      <Button
        size="small"
        label={t('refill.refill')}
        {...buttonProps}
        requiresNetwork
        isPending={createRefill.isPending}
        onPress={offer?.pharmacyId === null ? pharmacySheet.open : orderRefill}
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
