import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { Account } from '@/entities/account'
import { type Address, CoverageLabel, PincodeField } from '@/entities/address'
import { isCompletePhone, parsePincode, toE164, toNationalNumber } from '@/shared/lib'
import { FormScreen, FormTextField, StackHeader } from '@/shared/ui'

import { useSaveAddressMutation } from './mutations'

interface AddressFormProps {
  account: Account
  /** Undefined for a new address. */
  address: Address | undefined
  isFirstAddress: boolean
  onSaved(address: Address): void
}

export function AddressForm({ account, address, isFirstAddress, onSaved }: AddressFormProps) {
  const { t } = useTranslation()
  const saveAddress = useSaveAddressMutation(address?.id)
  const homeDefaults = isFirstAddress ? { label: t('address.homeLabel'), pincode: account.profile?.pincode } : {}
  const form = useForm({
    defaultValues: {
      line: address?.line ?? '',
      pincode: address?.pincode ?? homeDefaults.pincode ?? '',
      label: address?.label ?? homeDefaults.label ?? '',
      contactPhone: toNationalNumber(address?.contactPhone ?? account.phone),
    },
  })
  const { control } = form
  const pincode = parsePincode(useWatch({ control, name: 'pincode' }))

  return (
    <FormScreen
      header={<StackHeader title={address ? t('address.editTitle') : t('address.add')} />}
      submitLabel={t('address.save')}
      isDirty={form.formState.isDirty}
      mutation={saveAddress}
      onSubmit={form.handleSubmit(values =>
        saveAddress.mutate({ ...values, contactPhone: toE164(values.contactPhone) }),
      )}
      onSaved={onSaved}
    >
      <FormProvider {...form}>
        <FormTextField
          control={control}
          name="line"
          rules={{ validate: line => line.trim() !== '' || t('address.lineRequired') }}
          label={t('address.line')}
          maxLength={300}
          multiline
          autoFocus={address === undefined}
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <PincodeField />
        <CoverageLabel pincode={pincode} />
        <FormTextField
          control={control}
          name="label"
          rules={{ validate: label => label.trim() !== '' || t('address.labelRequired') }}
          label={t('address.label')}
          placeholder={t('address.labelExample')}
          maxLength={80}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('contactPhone')}
        />
        <FormTextField
          control={control}
          name="contactPhone"
          rules={{ validate: phone => isCompletePhone(phone) || t('common.phoneInvalid') }}
          label={t('address.contactPhone')}
          prefix="+91"
          inputMode="tel"
          autoComplete="tel-national"
          enterKeyHint="done"
        />
      </FormProvider>
    </FormScreen>
  )
}
