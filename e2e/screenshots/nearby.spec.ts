import { openBackOffice } from '../support/backoffice'
import { captureScreen } from '../support/screenshots'
import { createAccount } from '../support/server'
import { expect, test } from '../support/test'

test('from the map to an appointment', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.pressButton('Nearby')
  await app.pressRadio('Doctors')
  await app.getText(/^Dr /).first().click()
  await captureScreen(page, 'nearby')
  await app.pressButton('Any specialty')
  await captureScreen(page, 'nearby-specialties')
  await app.pressRadio('Any specialty')
  await app
    .getButton(/^Book Dr/)
    .first()
    .click()
  await app
    .getRadio(/^\d+:\d\d [ap]m$/)
    .first()
    .click()
  await captureScreen(page, 'nearby-provider')
  await app.pressButton(/^Request /)
  await expect(app.getText('Requested')).toBeVisible()
  await captureScreen(page, 'nearby-appointment')
  await app.pressButton('Back')
  await app.pressButton('Appointments')
  await captureScreen(page, 'nearby-appointments')
  await app.pressButton('Back')
  await app.pressRadio('Chemists')
  await app
    .getButton(/^View /)
    .first()
    .click()
  await captureScreen(page, 'nearby-chemist')
})

test('nearby states', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.setPhoneSettings({ deniedPermissions: ['location'] })
  await app.pressButton('Nearby')
  await expect(app.getText(/verified nearby$/)).toBeVisible()
  await captureScreen(page, 'nearby-denied')
  await app.pressButton('Change')
  await captureScreen(page, 'nearby-center')
  await app.pressButton('Back')
  await app.pressButton('Back')
  await app.setPhoneSettings({ deniedPermissions: [], positionName: 'Leh' })
  await app.pressButton('Nearby')
  await expect(app.getText('Nothing within 5 km')).toBeVisible()
  await captureScreen(page, 'nearby-empty')
  await app.setPhoneSettings({ isAirplaneMode: true })
  await app.pressRadio('Doctors')
  await captureScreen(page, 'nearby-offline')
})

test('staff pages for providers and appointments', async ({ app }) => {
  const staffPage = await openBackOffice(app.page, 'appointments')
  await captureScreen(staffPage, 'backoffice-appointments')
  await staffPage.getByRole('link', { name: 'Providers' }).click()
  await captureScreen(staffPage, 'backoffice-providers')
  await staffPage.getByRole('row').getByRole('link').first().click()
  await captureScreen(staffPage, 'backoffice-provider')
})
