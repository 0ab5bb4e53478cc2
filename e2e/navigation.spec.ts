import { FAMILY_PHONE, signInThroughApi } from './support/server'
import { expect, test } from './support/test'

const TABS = [
  { tabName: 'Home', topText: 'Book a test', lowerText: "Today's steps" },
  { tabName: 'Tests', topText: 'Have a prescription?', lowerText: 'Vitamin D and B12' },
  { tabName: 'Medicines', topText: 'History', lowerText: 'Dolo 650' },
]

test.use({ viewport: { width: 390, height: 500 } })

for (const { tabName, topText, lowerText } of TABS) {
  test(`pressing the open ${tabName} tab scrolls to the top`, async ({ app }) => {
    await app.open(await signInThroughApi(FAMILY_PHONE))
    await app.openTab(tabName)
    await app.getText(lowerText).scrollIntoViewIfNeeded()
    await expect(app.getText(topText)).not.toBeInViewport()

    await app.openTab(tabName)

    await expect(app.getText(topText)).toBeInViewport()
  })
}

test('a remembered chip beyond the edge of its strip is scrolled into view', async ({ app, page }) => {
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await app.openTab('Health')
  await app.pressRadio('Weight')
  await page.reload()

  await app.openTab('Health')

  await expect(app.getRadio('Weight')).toBeInViewport({ ratio: 1 })
})
