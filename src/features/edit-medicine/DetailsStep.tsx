import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useSavedLocationsQuery } from '@/entities/address'
import { PharmacyField } from '@/entities/provider'
import { FormTextField } from '@/shared/ui'

import { DosageFormPicker } from './DosageFormPicker'
import type { MedicineFormValues } from './formValues'
import { useFormField } from './useFormField'

export function DetailsStep({ defaultPharmacyId }: { defaultPharmacyId: string | null }) {
  const { t } = useTranslation()
  const { control, getValues, setFocus } = useFormContext<MedicineFormValues>()
  const pharmacyField = useFormField('pharmacyId')
  const pharmacyId = pharmacyField.value ?? defaultPharmacyId ?? undefined
  const locationsQuery = useSavedLocationsQuery()

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('medicine.name')}
        maxLength={80}
        autoFocus={getValues('name') === ''}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('strength')}
      />
      <FormTextField
        control={control}
        name="strength"
        label={t('medicine.strength')}
        placeholder={t('medicine.strengthExample')}
        maxLength={80}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DosageFormPicker />
      <PharmacyField locationsQuery={locationsQuery} value={pharmacyId} onChange={pharmacyField.setValue} />
    </>
  )
}
