import { useTranslation } from 'react-i18next'

import type { Medicine } from '@/entities/medicine'
import { Text } from '@/shared/ui'

import { RefillButton } from './RefillButton'
import { useRefillOffer } from './useRefillOffer'

export function ReorderActions({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const offer = useRefillOffer(medicine)

  return (
    <>
      {offer && (
        <Text color="secondaryText" align="center">
          {offer.description}
        </Text>
      )}
      <RefillButton medicine={medicine} size="large" label={t('refill.orderAgain')} />
      <RefillButton
        medicine={medicine}
        size="large"
        variant="tonal"
        label={t('refill.orderElsewhere')}
        asksForPharmacy
      />
    </>
  )
}
