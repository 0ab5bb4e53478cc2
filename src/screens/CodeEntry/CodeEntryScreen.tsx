import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CODE_LENGTH, CodeInput, useRequestCodeMutation, useVerifyCodeMutation } from '@/features/sign-in'
import { formatCountdown, formatPhone } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import {
  Button,
  Column,
  ErrorNotice,
  IconTile,
  Row,
  Screen,
  showToast,
  StackHeader,
  Text,
  TextButton,
} from '@/shared/ui'

export function CodeEntryScreen({ route, navigation }: RootStackScreenProps<'CodeEntry'>) {
  const { t } = useTranslation()
  const { phone, resendAtMs } = route.params
  const [code, setCode] = useState('')
  const requestCode = useRequestCodeMutation()
  const verifyCode = useVerifyCodeMutation()
  const resendDelayMs = resendAtMs - useNow('second').getTime()
  const submitCode = () => verifyCode.mutate({ phone, code })

  function changeCode(newCode: string) {
    if (newCode === code) {
      return
    }
    setCode(newCode)
    verifyCode.reset()
    if (newCode.length === CODE_LENGTH) {
      verifyCode.mutate({ phone, code: newCode })
    }
  }

  function resendCode() {
    changeCode('')
    requestCode.mutate(phone, {
      onSuccess: params => {
        navigation.setParams(params)
        showToast(t('signIn.resent'))
      },
    })
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={t('signIn.verify')}
          isDisabled={code.length < CODE_LENGTH}
          isPending={verifyCode.isPending}
          onPress={submitCode}
        />
      }
    >
      <Column gap="xl">
        <IconTile icon={MessageSquareText} tone="green" size="large" />
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t('signIn.codeTitle')}
          </Text>
          <Row wrap>
            <Text color="secondaryText">{t('signIn.sentTo', { phone: formatPhone(phone) })}</Text>
            <TextButton label={t('common.change')} onPress={navigation.goBack} />
          </Row>
        </Column>
        <CodeInput value={code} hasError={verifyCode.isError} onChange={changeCode} />
        <ErrorNotice error={verifyCode.error} onRetry={submitCode} />
        <ErrorNotice error={requestCode.error} onRetry={resendCode} />
        <Row wrap gap="xs">
          <Text color="secondaryText">{t('signIn.notReceived')}</Text>
          {resendDelayMs > 0 ? (
            <Text color="secondaryText">{t('signIn.resendIn', { countdown: formatCountdown(resendDelayMs) })}</Text>
          ) : (
            <TextButton label={t('signIn.resend')} isDisabled={requestCode.isPending} onPress={resendCode} />
          )}
        </Row>
      </Column>
    </Screen>
  )
}
