import { useTranslation } from 'react-i18next'

import type { Medicine } from '@/entities/medicine'
import { useRootNavigation } from '@/shared/navigation'
import { Button, Text } from '@/shared/ui'

import { RefillButton } from './RefillButton'
import { useRefillOffer } from './useRefillOffer'

export function ReorderActions({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const offer = useRefillOffer(medicine)

  return (
    <>
      {offer && (
        <Text color="secondaryText" align="center">
          {offer.description}
        </Text>
      )}
      <RefillButton medicine={medicine} size="large" label={t('refill.orderAgain')} />
      <Button
        variant="tonal"
        label={t('refill.customize')}
        requiresNetwork
        onPress={() => navigation.replace('RefillForm', { medicineId: medicine.id })}
      />
    </>
  )
}
