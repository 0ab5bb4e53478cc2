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
