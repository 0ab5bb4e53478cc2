import { act, screen } from '@testing-library/react-native'

import { buildRefusal, type FixtureRoutes } from '../../../dev/fixture-server/createFixtureApp'
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen'

function renderSignIn(routes: FixtureRoutes = {}) {
  return renderScreen('SignIn', { isSignedIn: false, routes })
}

async function submitPhone(phone = '9876543210') {
  await fillField('Mobile number', phone)
  await pressButton('Sign in')
}

it.each(['98765 43210', '098765-43210', '+91 98765 43210', '९८७६५४३२१०'])('reads %s as one number', async phone => {
  await renderSignIn()

  await submitPhone(phone)

  expect(await screen.findByText('Sent to +91 98765 43210')).toBeOnTheScreen()
})

it('asks for ten digits when the number is short', async () => {
  await renderSignIn()

  await submitPhone('98765')

  expect(await screen.findByText('Enter a 10-digit phone number.')).toBeOnTheScreen()
})

it('offers Retry when the server takes 10 seconds', async () => {
  await renderSignIn()
  globalThis.fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject))

  await submitPhone()
  await act(() => jest.advanceTimersByTimeAsync(10_000))

  expect(await screen.findByRole('button', { name: 'Retry' }, { timeout: 200 })).toBeOnTheScreen()
})

it('goes on to code entry when a code was sent moments ago', async () => {
  await renderSignIn({ 'POST /auth/code': () => buildRefusal(429, 'resend_too_soon', '', { seconds: 12 }) })

  await submitPhone()

  expect(await screen.findByText('Resend in 0:12')).toBeOnTheScreen()
})

it('shows why a code was refused', async () => {
  await renderSignIn({ 'POST /auth/verify': () => buildRefusal(401, 'code_incorrect', "That code isn't right.") })
  await submitPhone()

  await fillField('6-digit code', '123 456')

  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen()
})

it('explains a failure whose JSON body comes from a proxy', async () => {
  await renderSignIn({ 'POST /auth/code': () => Response.json({ error: 'upstream' }, { status: 502 }) })

  await submitPhone()

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen()
})

it('switches to Hindi before sign-in', async () => {
  await renderSignIn()

  await pressButton('हिन्दी')

  expect(await screen.findByRole('button', { name: 'साइन इन करें' })).toBeOnTheScreen()
})
