import { WebView } from 'react-native-webview'

import type { CheckoutViewProps } from '@/shared/device'

export function CheckoutView({ checkoutUrl, returnUrl, onReturn, onLoadError }: CheckoutViewProps) {
  return (
    <WebView
      source={{ uri: checkoutUrl }}
      incognito
      startInLoadingState
      // Unlike onShouldStartLoadWithRequest, this also fires on Android when a bank returns with a POST.
      onNavigationStateChange={({ url }) => {
        if (url.startsWith(returnUrl)) {
          onReturn()
        }
      }}
      onError={onLoadError}
    />
  )
}
