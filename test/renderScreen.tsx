import { renderAsync, screen, userEvent } from '@testing-library/react-native'

import { App } from '@/app'
import type { RootStackParamList, TabParamList } from '@/shared/navigation'

import { createTestServices, type TestServicesOptions } from './createTestServices'

async function renderRoutes(routes: { name: string; params?: object }[], options: TestServicesOptions) {
  const services = await createTestServices(options)
  await renderAsync(<App services={services} initialNavigationState={{ routes }} />)
  return services
}

/** Renders the whole app with the screen `name` open. */
export function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  { params, ...options }: TestServicesOptions & { params?: RootStackParamList[Name] } = {},
) {
  return renderRoutes(options.isSignedIn === false ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }], options)
}

export function renderTab(name: keyof TabParamList, options: TestServicesOptions = {}) {
  return renderRoutes([{ name: 'Tabs', params: { screen: name } }], options)
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

export async function pressRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }))
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text)
}
