import { useRef } from 'react'
import { WebView } from 'react-native-webview'

import type { CheckoutViewProps } from '@/shared/device'

export function CheckoutView({ checkoutUrl, returnUrl, onReturn, onLoadError }: CheckoutViewProps) {
  const hasEnded = useRef(false)

  // One navigation emits several events, and each call of a callback starts a payment verification.
  function endCheckout(callback: () => void) {
    if (!hasEnded.current) {
      hasEnded.current = true
      callback()
    }
  }
  const handleLoadError = () => endCheckout(onLoadError)

  return (
    <WebView
      source={{ uri: checkoutUrl }}
      incognito
      startInLoadingState
      // Unlike onShouldStartLoadWithRequest, this also fires on Android when a bank returns with a POST.
      onNavigationStateChange={({ url }) => {
        if (url.startsWith(returnUrl)) {
          endCheckout(onReturn)
        }
      }}
      onError={handleLoadError}
      // The system can end the page's process while the user reads an OTP in another app, which leaves it blank.
      onRenderProcessGone={handleLoadError}
      onContentProcessDidTerminate={handleLoadError}
    />
  )
}
