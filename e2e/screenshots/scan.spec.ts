import type { AppPage } from '../support/AppPage'
import { captureScreen } from '../support/screenshots'
import { FAMILY_PHONE, signInThroughApi } from '../support/server'
import { expect, test } from '../support/test'

const RECOGNITION_TIMEOUT_MS = 90_000

async function openCamera(app: AppPage, sampleName: string) {
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await app.page.getByLabel(sampleName, { exact: true }).dispatchEvent('click')
  await app.pressButton('Scan')
}

test('scanning a table', async ({ app, page }) => {
  await openCamera(app, 'Table')
  await captureScreen(page, 'scan-camera')
  await page.route('**/*traineddata*', async route => {
    await captureScreen(page, 'scan-reading')
    await route.continue()
  })
  await app.pressButton('Take photo')
  await app.getButton('Confirm Pan-D').click({ timeout: RECOGNITION_TIMEOUT_MS })
  await captureScreen(page, 'scan-review')
  await app.pressButton('Retake')
  await captureScreen(page, 'scan-retake')
  await app.pressButton('Keep editing')
  await app.pressButton('Confirm Levocetrizine')
  await app.pressButton('Confirm Crocin')
  await app.pressButton('Set schedule for 3 medicines')
  await app.pressButton('Skip this one')
  await expect(app.getText('2 of 3')).toBeVisible()
  await captureScreen(page, 'scan-schedule')
})

test('an unreadable photo and a denied camera', async ({ app, page }) => {
  await openCamera(app, 'Blurred')
  await app.pressButton('Take photo')
  await expect(app.getButton('Enter it yourself')).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS })
  await captureScreen(page, 'scan-unreadable')
  await app.setPhoneSettings({ deniedPermissions: ['camera'] })
  await app.pressButton('Retake')
  await captureScreen(page, 'scan-denied')
})
