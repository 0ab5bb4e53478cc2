import type { AppPage } from '../support/AppPage'
import { addManualSamples, connectHealthStore, setHealthStoreMode, sharePdf } from '../support/health'
import { captureScreen } from '../support/screenshots'
import { createAccount, FAMILY_PHONE, setClockToTomorrow, signInThroughApi } from '../support/server'
import { expect, test } from '../support/test'

const METRIC_NAMES = ['Steps', 'Heart rate', 'Blood pressure', 'Glucose', 'Blood oxygen', 'Weight']

async function captureEveryChart(app: AppPage, suffix: string) {
  for (const name of METRIC_NAMES) {
    await app.pressRadio(name)
    await expect(app.page.getByRole('img', { name: `${name} chart` })).toBeVisible()
    await captureScreen(app.page, `health-${suffix}-${name.toLowerCase().replace(' ', '-')}`)
  }
}

test('health store problems', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.openTab('Health')
  await expect(app.getText('No readings yet')).toBeVisible()
  await captureScreen(page, 'health-not-connected')

  await app.setPhoneSettings({ deniedPermissions: ['health'] })
  await app.pressButton('Connect')
  await captureScreen(page, 'health-store-denied')
  for (const mode of ['missing', 'outdated', 'empty', 'failing'] as const) {
    await setHealthStoreMode(app, mode)
    await app.setPhoneSettings({ deniedPermissions: [] })
    await app.pressButton('Connect')
    await captureScreen(page, `health-store-${mode}`)
  }

  await setHealthStoreMode(app, 'partlyGranted')
  await page.route('**/health-samples', () => {})
  await page.route('**/health-samples', route => route.continue(), { times: 6 })
  await app.pressButton('Connect')
  await expect(app.getText('Syncing 33%')).toBeVisible()
  await captureScreen(page, 'health-syncing')
  await page.unrouteAll()
  await page.reload()
  await app.openTab('Health')
  await expect(app.getText("Some readings don't sync")).toBeVisible()
  await captureScreen(page, 'health-store-partly-granted')
})

test('synced charts and their export', async ({ app, page }) => {
  await setClockToTomorrow('09:41')
  await app.open(await createAccount())
  await connectHealthStore(app)
  await captureScreen(page, 'health')
  await app.pressRadio('Blood pressure')
  await page.getByRole('img', { name: 'Blood pressure chart' }).click()
  await captureScreen(page, 'health-selected-day')
  await app.pressButton('See readings')
  await captureScreen(page, 'health-day-readings')
  await app.pressButton(/^Delete /)
  await captureScreen(page, 'health-delete-synced')
  await app.pressButton('Not now')
  await app.pressRadio('All')
  await app.pressRadio('90 days')
  await captureEveryChart(app, '90-days')
  await page.mouse.move(200, 600)
  await page.mouse.wheel(0, 480)
  await captureScreen(page, 'health-timeline')
  await app.pressButton('Export')
  await (await sharePdf(app)).saveAs('screenshots/health-summary.pdf')
  await captureScreen(page, 'health-export')
})

test('an export with no readings that fails', async ({ app, page }) => {
  await page.route('**/print-pdf', route => route.abort())
  await app.open(await createAccount())
  await app.openTab('Health')
  await app.pressButton('Export')
  await app.pressButton('Share PDF')
  await expect(app.getText(/^We couldn't make the PDF/)).toBeVisible()
  await captureScreen(page, 'health-export-failed')
})

test('charts of one reading', async ({ app }) => {
  const account = await createAccount()
  await addManualSamples(account, [
    { metric: 'steps', value: 3200, unit: 'steps' },
    { metric: 'heartRate', value: 72, unit: 'bpm' },
    { metric: 'bpSys', value: 122, unit: 'mmHg' },
    { metric: 'bpDia', value: 80, unit: 'mmHg' },
    { metric: 'glucose', value: 96, unit: 'mg/dL' },
    { metric: 'spo2', value: 100, unit: '%' },
    { metric: 'weight', value: 104.5, unit: 'kg' },
  ])
  await app.open(account)
  await app.openTab('Health')
  await captureEveryChart(app, 'one-reading')
})

test('readings of a family member', async ({ app, page }) => {
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await app.getButton(/ steps /).scrollIntoViewIfNeeded()
  await captureScreen(page, 'health-home-card')
  await app.openTab('Health')
  await app.pressButton(/Self/)
  await app.pressRadio(/Madhav/)
  await captureScreen(page, 'health-empty-chart')
  await app.pressRadio('Blood pressure')
  await app.pressRadio('30 days')
  await captureScreen(page, 'health-member')
  await app.pressButton('Export')
  await (await sharePdf(app)).saveAs('screenshots/health-summary-member.pdf')
  await app.pressButton('Back')
  await app.pressButton('Add a reading')
  await app.fillField(/^Systolic/, '82')
  await app.fillField(/^Diastolic/, '128')
  await app.pressButton('Save reading')
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'health-form')
  await app.pressButton('Back')
  await app.pressButton('Leave')
  await app.setPhoneSettings({ isAirplaneMode: true })
  await app.pressRadio('Glucose')
  await captureScreen(page, 'health-offline')
})
