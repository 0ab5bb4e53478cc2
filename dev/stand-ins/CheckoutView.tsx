import { useRef } from 'react'

import type { CheckoutViewProps } from '@/shared/device'

export function CheckoutView({ checkoutUrl, onReturn }: CheckoutViewProps) {
  const loadCount = useRef(0)

  // A cross-origin frame hides its URL, but the fake processor's second page is always the return URL.
  function handleLoad() {
    loadCount.current += 1
    if (loadCount.current === 2) {
      onReturn()
    }
  }

  return <iframe title="Card page" className="web-view" src={checkoutUrl} onLoad={handleLoad} />
}
