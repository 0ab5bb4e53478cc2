import { Controller, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getIstDate } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { ChoiceField, DateField, FormTextField } from '@/shared/ui'

import type { Member } from './member'

const SEXES: Member['sex'][] = ['female', 'male', 'other']

/** Name, date of birth and sex, for the form of the nearest FormProvider. */
export function PersonFields() {
  const { t } = useTranslation()
  const { control } = useFormContext<Pick<Member, 'name' | 'dob' | 'sex'>>()
  const today = getIstDate(useNow())

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: name => name.trim() !== '' || t('member.nameRequired') }}
        label={t('member.name')}
        maxLength={80}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="dob"
        rules={{ required: t('member.dobRequired') }}
        render={({ field, fieldState }) => (
          <DateField
            label={t('member.dob')}
            value={field.value}
            initialDate="1990-01-01"
            minimumDate="1900-01-01"
            maximumDate={today}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="sex"
        rules={{ required: t('common.choiceRequired') }}
        render={({ field, fieldState }) => (
          <ChoiceField
            label={t('member.sex')}
            options={SEXES.map(sex => ({ value: sex, label: t(`member.sexes.${sex}`) }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  )
}
