import { captureScreen } from '../support/screenshots'
import { FAMILY_PHONE, signInThroughApi } from '../support/server'
import { expect, test } from '../support/test'

test('scanning', async ({ app, page }) => {
  const chooseSample = (name: string) => page.getByLabel(name, { exact: true }).dispatchEvent('click')
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await chooseSample('Table')
  await app.pressButton('Scan')
  await captureScreen(page, 'scan-camera')
  await page.route('**/*traineddata*', async route => {
    await captureScreen(page, 'scan-reading')
    await route.continue()
  })
  await app.pressButton('Take photo')
  await app.getButton('Confirm Pan-D').click({ timeout: 90_000 })
  await captureScreen(page, 'scan-review')
  await chooseSample('Blurred')
  await app.pressButton('Retake')
  await app.pressButton('Take photo')
  await expect(app.getButton('Enter it yourself')).toBeVisible()
  await captureScreen(page, 'scan-unreadable')
  await app.setPhoneSettings({ deniedPermissions: ['camera'] })
  await app.pressButton('Retake')
  await captureScreen(page, 'scan-denied')
})
