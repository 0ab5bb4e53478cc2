import type { Route } from '@playwright/test'

import { API_URL } from '../support/addresses'
import { captureScreen } from '../support/screenshots'
import { createAccount } from '../support/server'
import { expect, test } from '../support/test'

const TABS = ['Home', 'Medicines', 'Health', 'Community']

const STATES = {
  loading: () => {},
  error: (route: Route) => route.abort(),
}

for (const [state, handleRequest] of Object.entries(STATES)) {
  test(`each tab, ${state}`, async ({ app, page }) => {
    await page.route(url => url.origin === API_URL && !/^\/(me|members|dev\/.*)$/.test(url.pathname), handleRequest)
    await app.open(await createAccount())
    const stateIndicator = state === 'loading' ? page.getByRole('progressbar') : app.getButton('Retry')

    for (const tab of TABS) {
      await app.openTab(tab)
      await expect(stateIndicator.first()).toBeVisible()
      await captureScreen(page, `state-${state}-${tab.toLowerCase()}`)
    }
  })
}
