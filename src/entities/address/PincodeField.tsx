import CircleCheck from 'lucide-react-native/icons/circle-check'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { parsePincode } from '@/shared/lib'
import { FormTextField, IconLabel } from '@/shared/ui'

import { useCoverageQuery } from './queries'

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

export function CoverageLabel({ pincode }: { pincode: string | null }) {
  const { t } = useTranslation()
  const coverage = useCoverageQuery(pincode).data

  if (coverage === undefined) {
    return null
  }
  if (coverage.isServed) {
    return <IconLabel variant="body" icon={CircleCheck} color="primary" label={t('address.served')} />
  }
  return <IconLabel variant="body" icon={MapPinOff} color="amber" label={t('address.notServed')} />
}
