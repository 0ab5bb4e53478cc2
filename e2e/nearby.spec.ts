import { openBackOffice } from './support/backoffice'
import { openFirstChemist, openFirstDoctor, requestFirstSlot } from './support/nearby'
import { createAccount } from './support/server'
import { expect, test } from './support/test'

// The sample data puts these physiotherapists around the center of Pune, where the preview's phone is.
const VERIFIED_AT_4_9_KM = 'Stride Physio Studio'
const VERIFIED_AT_5_1_KM = 'Hilltop Physiotherapy'
const UNVERIFIED_AT_1_KM = 'Quick Relief Physio'

test.beforeEach(async ({ app }) => {
  await app.open(await createAccount())
  await app.pressButton('Nearby')
})

test('acceptance 11: physiotherapists at 5 km are only the verified ones within 5 km', async ({ app, page }) => {
  // Tall enough for the virtualized list to render every row.
  await page.setViewportSize({ width: 390, height: 2400 })

  await app.pressRadio('Physio')

  await expect(app.getText(VERIFIED_AT_4_9_KM)).toBeVisible()
  await expect(app.getText(VERIFIED_AT_5_1_KM)).toBeHidden()
  await expect(app.getText(UNVERIFIED_AT_1_KM)).toBeHidden()
  const descriptions = await app.getText(/ · \d+\.\d km$/).allTextContents()
  expect(descriptions.filter(text => !/^Physiotherapist · .* [0-4]\.\d km$/.test(text))).toEqual([])
})

test('a wider radius includes a provider at 5.1 km', async ({ app }) => {
  await app.pressRadio('Physio')

  await app.pressButton('Within 5 km')
  await app.pressRadio('Within 10 km')

  await expect(app.getButton(`${VERIFIED_AT_5_1_KM} on the map`)).toBeVisible()
})

test('pressing a pin scrolls the list to its provider', async ({ app }) => {
  await app.pressRadio('Physio')

  await app.pressButton(`${VERIFIED_AT_4_9_KM} on the map`)

  await expect(app.getText(VERIFIED_AT_4_9_KM)).toBeInViewport()
})

test('pressing a card selects its pin', async ({ app }) => {
  await app.pressRadio('Physio')

  await app.getText(VERIFIED_AT_4_9_KM).click()

  await expect(app.getButton(`${VERIFIED_AT_4_9_KM} on the map`)).toHaveAttribute('aria-pressed', 'true')
})

test('another city can be the center of the search', async ({ app, page }) => {
  await app.pressButton('Change')
  await page.getByRole('searchbox').fill('nash')
  await app.pressButton('Nashik')

  await openFirstDoctor(app)

  await expect(app.getText(/, Nashik$/)).toBeVisible()
})

test('a requested appointment shows on Home', async ({ app }) => {
  await openFirstDoctor(app)
  await requestFirstSlot(app)

  await app.pressButton('Back')
  await app.pressButton('Back')

  await expect(app.getButton(/^Dr .*Requested/)).toBeVisible()
})

test('a requested appointment can be cancelled', async ({ app }) => {
  await openFirstDoctor(app)
  await requestFirstSlot(app)

  await app.pressButton('Cancel appointment')
  await app.pressButton('Yes, cancel it')

  await expect(app.getText("This appointment won't take place.")).toBeVisible()
})

test('a chemist can be set as the pharmacy', async ({ app }) => {
  await openFirstChemist(app)

  await app.pressButton('Set as pharmacy')

  await expect(app.getText('Pharmacy for Nisha')).toBeVisible()
})

test('an open appointment shows the confirmation of staff without a reload', async ({ app, page }) => {
  await app.pressRadio('Physio')
  await app.pressButton(`Book ${VERIFIED_AT_4_9_KM}`)
  await requestFirstSlot(app)

  const staffPage = await openBackOffice(page, 'appointments')
  await staffPage.getByRole('row', { name: VERIFIED_AT_4_9_KM }).getByRole('button', { name: 'Confirm' }).click()

  await expect(app.getText('Confirmed')).toBeVisible()
})
