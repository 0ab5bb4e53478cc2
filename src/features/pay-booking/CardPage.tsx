import { usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'
import { ScreenFrame, showToast, StackHeader } from '@/shared/ui'

export function CardPage({ checkout, onClose }: { checkout: Schemas['CheckoutResponse']; onClose(): void }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { CheckoutView } = useServices().device
  usePreventRemove(true, onClose)

  function handleLoadError() {
    showToast(t('payment.pageFailed'))
    onClose()
  }

  return (
    <ScreenFrame header={<StackHeader title={t('payment.cardPageTitle')} />}>
      <KeyboardAvoidingView behavior="padding" style={[styles.page, { marginBottom: insets.bottom }]}>
        <CheckoutView
          checkoutUrl={checkout.checkoutUrl}
          returnUrl={checkout.returnUrl}
          onReturn={onClose}
          onLoadError={handleLoadError}
        />
      </KeyboardAvoidingView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
})
