import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { isCompletePhone, toE164 } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { Button, ErrorNotice, FormTextField } from '@/shared/ui'

import { useRequestCodeMutation } from './mutations'

export function PhoneForm() {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const requestCode = useRequestCodeMutation()
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } })
  const submitForm = handleSubmit(({ phone }) =>
    requestCode.mutate(toE164(phone), { onSuccess: params => navigation.navigate('CodeEntry', params) }),
  )

  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        rules={{ validate: phone => isCompletePhone(phone) || t('common.phoneInvalid') }}
        label={t('signIn.phoneLabel')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel-national"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={requestCode.error} onRetry={submitForm} />
      <Button label={t('signIn.submit')} isPending={requestCode.isPending} onPress={submitForm} />
    </>
  )
}
