import { useTranslation } from 'react-i18next'

import { useDisclosure } from '@/shared/lib'
import { PickerField } from '@/shared/ui'

import { PharmacySheet, type PharmacySheetProps } from './PharmacySheet'
import { useProviderQuery } from './queries'

interface PharmacyFieldProps extends Omit<PharmacySheetProps, 'disclosure'> {
  error?: string
}

export function PharmacyField({ error, ...sheetProps }: PharmacyFieldProps) {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  const pharmacy = useProviderQuery(sheetProps.value).data

  return (
    <>
      <PickerField label={t('refill.pharmacy')} valueText={pharmacy?.name} error={error} onPress={sheet.open} />
      <PharmacySheet {...sheetProps} disclosure={sheet} />
    </>
  )
}
