import { API_URL } from '../support/addresses'
import { openBackOffice } from '../support/backoffice'
import { captureScreen } from '../support/screenshots'
import { test } from '../support/test'

test('back office labs', async ({ app }) => {
  const page = await openBackOffice(app.page, 'labs/new')
  await page.getByLabel('Name').fill('Sahyog Diagnostics')
  await page.getByLabel('City').fill('Kochi')
  await page.getByRole('button', { name: 'Save lab' }).click()
  await captureScreen(page, 'backoffice-lab-refused')

  await page.getByLabel('Name').fill('Malabar Labs')
  await page.getByRole('button', { name: 'Save lab' }).click()
  await captureScreen(page, 'backoffice-labs')

  await page.getByRole('link', { name: 'Audit log' }).click()
  await captureScreen(page, 'backoffice-audit-log')

  await page.getByRole('button', { name: 'Sign out' }).click()
  await captureScreen(page, 'backoffice-sign-in')
})

test('back office queues and catalog', async ({ app }) => {
  const page = await openBackOffice(app.page, 'bookings?queue=report_due')
  await captureScreen(page, 'backoffice-bookings')
  await page.getByRole('link', { name: 'Packages' }).click()
  await captureScreen(page, 'backoffice-packages')
  await page.getByRole('link', { name: 'Diabetes Care', exact: true }).click()
  await captureScreen(page, 'backoffice-package')
  await page.getByRole('link', { name: 'Service areas' }).click()
  await page.getByRole('button', { name: 'Remove' }).first().click()
  await captureScreen(page, 'backoffice-service-areas')

  await page.setViewportSize({ width: 390, height: 844 })
  await page.getByRole('link', { name: 'Bookings' }).click()
  await captureScreen(page, 'backoffice-bookings-phone')
})

test('back office import', async ({ app }) => {
  const page = await openBackOffice(app.page, 'imports')
  await captureScreen(page, 'backoffice-import')

  for (const [screenName, price] of Object.entries({ errors: 'on request', preview: 'Rs. 850/-' })) {
    const buffer = Buffer.from(
      `Test name,MRP,Price,Sample\nFull Body Checkup,3499,1399,Blood\nCopper,1100,${price},Serum`,
    )
    await page.getByLabel('CSV or Excel file').setInputFiles({ name: 'rates.csv', mimeType: 'text/csv', buffer })
    await page.getByLabel('Default lab').fill('Sahyog Diagnostics')
    await page.getByRole('button', { name: 'Preview changes' }).click()
    await captureScreen(page, `backoffice-import-${screenName}`)
    await page.getByRole('link', { name: 'Choose another file' }).click()
  }
})

test('back office challenges', async ({ app }) => {
  const page = await openBackOffice(app.page, 'challenges')
  await captureScreen(page, 'backoffice-challenges')
  await page.getByRole('link', { name: 'Add challenge' }).click()
  await captureScreen(page, 'backoffice-challenge')
})

test('back office states', async ({ app }) => {
  const page = await openBackOffice(app.page, 'bookings?q=K-999999')
  await captureScreen(page, 'backoffice-no-results')
  await page.goto(`${API_URL}/backoffice/service-areas/411038`)
  await captureScreen(page, 'backoffice-service-area')
  await page.goto(`${API_URL}/backoffice/service-areas/194101`)
  await captureScreen(page, 'backoffice-not-found')
})
