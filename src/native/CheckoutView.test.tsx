import { fireEvent, render, screen } from '@testing-library/react-native'

import { CheckoutView } from './CheckoutView'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

const RETURN_URL = 'https://kushal.test/checkout/return'

function renderCheckout() {
  const callbacks = { onReturn: jest.fn(), onLoadError: jest.fn() }
  render(<CheckoutView checkoutUrl="https://processor.test/pay" returnUrl={RETURN_URL} {...callbacks} />)
  return callbacks
}

function navigateTo(url) {
  fireEvent(screen.root, 'navigationStateChange', { url })
}

it('reports the return once, although its navigation emits two events', () => {
  const { onReturn } = renderCheckout()

  navigateTo(`${RETURN_URL}?status=paid`)
  navigateTo(`${RETURN_URL}?status=paid`)

  expect(onReturn).toHaveBeenCalledTimes(1)
})

it('stays open on a bank page whose query names the return URL', () => {
  const { onReturn } = renderCheckout()

  navigateTo(`https://bank.test/otp?next=${RETURN_URL}`)

  expect(onReturn).not.toHaveBeenCalled()
})

it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])('reports %s as a load error', eventName => {
  const { onLoadError } = renderCheckout()

  fireEvent(screen.root, eventName)

  expect(onLoadError).toHaveBeenCalledTimes(1)
})

it('ignores a load error that follows the return', () => {
  const { onLoadError } = renderCheckout()
  navigateTo(RETURN_URL)

  fireEvent(screen.root, 'error')

  expect(onLoadError).not.toHaveBeenCalled()
})
