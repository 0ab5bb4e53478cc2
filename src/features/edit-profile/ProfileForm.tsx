import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type Account, getAccountQueryOptions } from '@/entities/account'
import { CoverageLabel, PincodeField, useCoverageQuery } from '@/entities/address'
import { PersonFields } from '@/entities/member'
import { readBody, type Schemas } from '@/shared/api'
import { parsePincode } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { FormScreen, FormTextField, Grid } from '@/shared/ui'

type ProfileInput = Schemas['ProfileInput']

function useSaveProfileMutation() {
  const { api, queryClient } = useServices()
  return useMutation({
    mutationFn: (body: ProfileInput) => readBody(api.PUT('/me/profile', { body })),
    onSuccess: account => {
      // The name and pincode appear in members and leaderboards too.
      queryClient.invalidateQueries()
      queryClient.setQueryData(getAccountQueryOptions(api).queryKey, account)
    },
  })
}

interface ProfileFormProps {
  profile: Account['profile']
  header: ReactNode
  intro?: ReactNode
  submitLabel: string
  onSaved?(): void
}

export function ProfileForm({ profile, intro, ...screenProps }: ProfileFormProps) {
  const { t } = useTranslation()
  const saveProfile = useSaveProfileMutation()
  const form = useForm<ProfileInput>({ defaultValues: profile ?? { name: '', pincode: '', city: '' } })
  const { control, setValue } = form
  const pincode = parsePincode(useWatch({ control, name: 'pincode' }))
  const servedCity = useCoverageQuery(pincode).data?.city
  const suggestedCity = pincode === profile?.pincode ? null : servedCity
  useEffect(() => {
    if (suggestedCity) {
      setValue('city', suggestedCity, { shouldValidate: true })
    }
  }, [suggestedCity, setValue])

  return (
    <FormScreen
      {...screenProps}
      isDirty={form.formState.isDirty}
      mutation={saveProfile}
      onSubmit={form.handleSubmit(values => saveProfile.mutate(values))}
    >
      <FormProvider {...form}>
        {intro}
        <PersonFields />
        <Grid columnCount={2}>
          <PincodeField />
          <FormTextField
            control={control}
            name="city"
            rules={{ validate: city => city.trim() !== '' || t('profile.cityRequired') }}
            label={t('profile.city')}
            maxLength={80}
            autoCapitalize="words"
            enterKeyHint="done"
            selectTextOnFocus
          />
        </Grid>
        <CoverageLabel pincode={pincode} />
      </FormProvider>
    </FormScreen>
  )
}
