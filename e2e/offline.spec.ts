import { API_URL } from './support/addresses'
import { createAccount, FAMILY_PHONE, signInThroughApi } from './support/server'
import { expect, test } from './support/test'

const LISTS = [
  { name: 'Medicines', role: 'tab', cachedText: 'Thyronorm', shownText: /^Thyronorm/ },
  { name: 'Health', role: 'tab', cachedText: '"source"', shownText: /Added by you$|Synced$/ },
  { name: 'Community', role: 'tab', cachedText: 'Vikram S.', shownText: 'Vikram S.' },
  { name: 'Reports', role: 'button', cachedText: 'Vitamin D and B12', shownText: 'Vitamin D and B12' },
  { name: 'Nearby', role: 'button', cachedText: '"doctor"', shownText: /^Dr / },
  { name: 'Family', role: 'button', cachedText: 'Madhav Deshpande', shownText: 'Madhav Deshpande' },
] as const

for (const { name, role, cachedText, shownText } of LISTS) {
  test(`a cold start offline shows ${name} as last seen`, async ({ app, page }) => {
    const entryPoint = page.getByRole(role, { name, exact: true })
    await app.open(await signInThroughApi(FAMILY_PHONE))
    await entryPoint.click()
    await app.waitForStoredCache(cachedText)

    await app.setPhoneSettings({ isAirplaneMode: true })
    await page.reload()
    await entryPoint.click()

    await expect(app.getText(shownText).last()).toBeVisible()
    await expect(app.getText("Couldn't load this")).toHaveCount(0)
  })
}

test.describe('a warm start, while no request has been answered', () => {
  let requestedPaths: string[]

  test.beforeEach(async ({ app, page }) => {
    requestedPaths = []
    await app.open(await createAccount())
    await app.waitForStoredCache('"medicines"')
    await app.waitForStoredCache('"appointments"')
    await page.route(
      url => url.origin === API_URL && !url.pathname.startsWith('/dev/'),
      route => requestedPaths.push(new URL(route.request().url()).pathname),
    )
    await page.reload()
  })

  test('shows Home from the cache', async ({ app }) => {
    await expect(app.getText('No medicines yet')).toBeVisible()
  })

  test('has sent the requests of Home in parallel', async () => {
    const expectedPaths = ['/me', '/members', '/medicines', '/bookings', '/appointments', '/health-summary']

    // Under the request timeout, after which a failed request could let a dependent one start.
    await expect.poll(() => requestedPaths, { timeout: 8000 }).toEqual(expect.arrayContaining(expectedPaths))
  })
})
