import type { Page } from '@playwright/test'

import { en } from '@/shared/i18n/locales/en'
import { hi } from '@/shared/i18n/locales/hi'

import { captureScreen } from '../support/screenshots'
import { FAMILY_PHONE, signInThroughApi } from '../support/server'
import { expect, test } from '../support/test'

const LONG_NAME = 'Venkatanarasimharajuvari Lakshminarayana'

const VARIANTS = [
  { name: 'narrow', width: 320, language: 'en', text: en, fontScale: 1, memberName: LONG_NAME },
  { name: 'hindi', width: 360, language: 'hi', text: hi, fontScale: 1, memberName: 'आशा कुलकर्णी' },
  { name: 'large-text', width: 390, language: 'en', text: en, fontScale: 2, memberName: 'Asha Kulkarni' },
]

/** Scales text as a phone's setting does. A browser ignores the app's limits on scaling, so this is stricter. */
async function scaleText(page: Page, fontScale: number) {
  await page.evaluate(scale => {
    const selector = '#phone :is([dir="auto"], input):not([role="tab"] *, [aria-hidden="true"] > *)'
    document.styleSheets[0].insertRule(`${selector} { zoom: ${scale} }`)
  }, fontScale)
}

for (const { name, width, language, text, fontScale, memberName } of VARIANTS) {
  test(`main screens, ${name}`, async ({ app, page }) => {
    const capture = async (screenName: string) => {
      await expect(page.getByRole('progressbar', { name: text.common.loading })).toHaveCount(0)
      await captureScreen(page, `layout-${name}-${screenName}`)
    }
    await page.setViewportSize({ width, height: 844 })
    await page.addInitScript(
      state => localStorage.setItem('kushal.preferences', JSON.stringify({ version: 1, state })),
      { language },
    )
    await page.route(/\/(me|members|bookings)(\?|\/|$)/, async route => {
      const response = await route.fetch()
      await route.fulfill({ response, body: (await response.text()).replaceAll('Asha Kulkarni', memberName) })
    })
    await app.open(await signInThroughApi(FAMILY_PHONE))
    await scaleText(page, fontScale)

    await capture('home')
    await app.pressButton(/Full Body Checkup/)
    await capture('status')
    await app.pressButton(text.common.back)
    await app.pressButton(text.home.nearby)
    await capture('nearby')
    await app.pressButton(text.common.back)
    await app.pressButton(text.settings.title)
    await capture('settings')
    await app.pressButton(text.common.back)
    await app.openTab(text.home.tabs.Health)
    await capture('health')
    await app.openTab(text.home.tabs.Community)
    await capture('community')
    await app.openTab(text.home.tabs.Medicines)
    await capture('medicines')
    await app.pressButton(/^Thyronorm/)
    await app.pressButton(text.common.edit)
    await capture('schedule')
    await app.pressButton(text.common.back)
    await app.pressButton(text.common.back)
    await app.openTab(text.home.tabs.Tests)
    await capture('catalog')
    await app.pressButton(/^Full Body Checkup Sahyog/)
    await app.pressButton(text.catalog.book)
    await capture('booking')
    await page.unrouteAll({ behavior: 'wait' })
  })
}
