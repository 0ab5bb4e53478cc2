import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { parsePincode } from '@/shared/lib'
import { FormTextField } from '@/shared/ui'

/** The `pincode` field of the form of the nearest FormProvider. */
export function PincodeField() {
  const { t } = useTranslation()
  const { control } = useFormContext<{ pincode: string }>()

  return (
    <FormTextField
      control={control}
      name="pincode"
      rules={{ validate: text => parsePincode(text) !== null || t('address.pincodeInvalid') }}
      label={t('address.pincode')}
      inputMode="numeric"
      autoComplete="postal-code"
      enterKeyHint="done"
    />
  )
}
