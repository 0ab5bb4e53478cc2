import Info from 'lucide-react-native/icons/info'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useSavedLocationsQuery } from '@/entities/address'
import {
  describeStock,
  getMedicineAppearance,
  getMedicineTitle,
  MAX_STOCK,
  type Medicine,
  parseQuantity,
} from '@/entities/medicine'
import { PharmacyField } from '@/entities/provider'
import { i18n } from '@/shared/i18n'
import { formatNumber } from '@/shared/lib'
import { Card, FormScreen, FormTextField, IconLabel, IconTile, RowContent, StackHeader } from '@/shared/ui'

import { useCreateRefillMutation } from './mutations'
import { useRefillOffer } from './useRefillOffer'

function validateOrderQuantity(text: string): string | undefined {
  const quantity = parseQuantity(text)
  if (!quantity || !Number.isInteger(quantity)) return i18n.t('refill.quantityInvalid')
  return quantity > MAX_STOCK ? i18n.t('schedule.tooLarge', { max: formatNumber(MAX_STOCK) }) : undefined
}

export function RefillForm({ medicine, onSaved }: { medicine: Medicine; onSaved(): void }) {
  const { t } = useTranslation()
  const offer = useRefillOffer(medicine)
  const locationsQuery = useSavedLocationsQuery()
  const createRefill = useCreateRefillMutation()
  // The offer can arrive or change after the form opens. It fills only the fields that the user has not edited.
  const { control, formState, handleSubmit } = useForm({
    values: { quantity: offer?.qty.toString() ?? '', pharmacyId: offer?.pharmacyId ?? null },
    resetOptions: { keepDirtyValues: true },
  })
  const submitForm = handleSubmit(({ quantity, pharmacyId }) =>
    createRefill.mutate({ medicineId: medicine.id, qty: parseQuantity(quantity), pharmacyId }),
  )

  return (
    <FormScreen
      header={<StackHeader title={t('refill.formTitle')} />}
      submitLabel={t('refill.send')}
      isDirty={formState.isDirty}
      mutation={createRefill}
      onSubmit={submitForm}
      onSaved={onSaved}
    >
      <Card>
        <RowContent
          title={getMedicineTitle(medicine)}
          subtitle={describeStock(medicine)}
          leading={<IconTile {...getMedicineAppearance(medicine)} />}
        />
      </Card>
      <FormTextField
        control={control}
        name="quantity"
        rules={{ validate: validateOrderQuantity }}
        label={t('refill.quantity', { unit: t(`medicine.units.${medicine.unit}`) })}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="pharmacyId"
        rules={{ required: t('common.choiceRequired') }}
        render={({ field, fieldState }) => (
          <PharmacyField
            locationsQuery={locationsQuery}
            value={field.value ?? undefined}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <IconLabel icon={Info} label={t('refill.rememberedHint')} />
    </FormScreen>
  )
}
